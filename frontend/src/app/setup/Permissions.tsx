import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import type { SettingsPage } from '../../logic/watching/device';
import { useRoutes } from '../routes';
import HealthNotices from './HealthNotices';
import PermissionPanel from './PermissionPanel';

const SERVICE_STATUS = { off: 'Off', notConnected: 'Not running', connected: 'On' };

export default function Permissions(): ReactElement {
  const services = useServices();
  const navigation = useRoutes();
  const { overlayAllowed, service } = useObservable(services.health);
  const hasConsent = useObservable(services.settings).a11yConsentAt !== null;
  const job = useJob();
  const open = (page: SettingsPage): void => void job.run(async () => services.openSettings(page));
  const isReady = overlayAllowed && hasConsent && service === 'connected';

  const leave = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  const footer = (isReady || job.error) && (
    <>
      <Notice text={job.error} />
      {isReady && <Button kind="primary" title="Continue" onPress={leave} />}
    </>
  );
  return (
    <Screen title="Permissions" onBack={navigation.goBack} footer={footer}>
      <HealthNotices />
      <PermissionPanel title="Display over other apps" status={overlayAllowed ? 'On' : 'Off'}>
        <Words>Lets the cow and the cards show on top of your apps.</Words>
        <Button title="Open display settings" onPress={() => open('overlay')} />
      </PermissionPanel>
      <PermissionPanel
        title="Accessibility service"
        status={service === 'connected' && !hasConsent ? 'Needs consent' : SERVICE_STATUS[service]}
      >
        <Words>
          Swipe Study uses Android’s accessibility service only to know which app is open, how its screen is
          laid out and when you swipe to the next video, also while Swipe Study is closed.
        </Words>
        <Words>
          It never reads the words on your screen, never acts for you, and keeps all of this on your phone.
        </Words>
        <Checkbox
          label="I agree"
          checked={hasConsent}
          onChange={(agrees) =>
            job.run(() => services.settings.update({ a11yConsentAt: agrees ? Date.now() : null }))
          }
        />
        <Button
          title="Open accessibility settings"
          disabled={!hasConsent}
          onPress={() => open('accessibility')}
        />
        {hasConsent && service === 'off' && (
          <>
            <Words kind="note">
              If Android says “Restricted setting”, open App info, tap the three dots and choose “Allow
              restricted settings”.
            </Words>
            <Button kind="quiet" title="Open App info" onPress={() => open('appInfo')} />
          </>
        )}
      </PermissionPanel>
      <Words kind="note">
        You can turn either off at any time in the phone’s settings. Breaks then stop, and your cards stay.
      </Words>
      {!isReady && <Button kind="quiet" title={hasConsent ? 'Not now' : 'No thanks'} onPress={leave} />}
    </Screen>
  );
}
