import type { ReactElement } from 'react';
import Notice from '../../components/Notice';
import { useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';

/** Without `onOpenPermissions`, a permission that is off is left for the screen itself to show. */
type Props = { onOpenPermissions?: () => void };

/** Says why breaks are not coming, and what to do about it. */
export default function HealthNotices({ onOpenPermissions }: Props): ReactElement | null {
  const services = useServices();
  const { known, overlayAllowed, service, unrecognisedFeeds } = useObservable(services.health);
  const { a11yConsentAt, watchedApps } = useObservable(services.settings);
  const opening = useJob();
  if (!known) return null;

  const missing = [
    !overlayAllowed && 'display over other apps',
    service === 'off' ? 'the accessibility service' : a11yConsentAt === null && 'your consent',
  ].filter(Boolean);
  const feeds = watchedApps
    .filter((app) => unrecognisedFeeds.includes(app.packageId))
    .map((app) => app.label);

  return (
    <>
      {onOpenPermissions && missing.length > 0 && (
        <Notice
          title="Breaks are off"
          text={`They need ${missing.join(' and ')}.`}
          action={{ title: 'Open Permissions', onPress: onOpenPermissions }}
        />
      )}
      {service === 'notConnected' && (
        <Notice
          title="The service is on, but not running"
          text="Android has stopped it. Switch it off and on again in the accessibility settings, and let Swipe Study use the battery without restriction."
          action={
            onOpenPermissions
              ? { title: 'Fix it in Permissions', onPress: onOpenPermissions }
              : {
                  title: 'Open battery settings',
                  onPress: () => opening.run(async () => services.openSettings('battery')),
                }
          }
        />
      )}
      {feeds.length > 0 && (
        <Notice
          kind="info"
          title={`No videos recognised in ${feeds.join(' or ')}`}
          text="After an hour there, no time has counted. If you were watching short videos, that app has changed its layout: look for an update of Swipe Study."
        />
      )}
      <Notice text={opening.error} />
    </>
  );
}
