import type { ReactElement } from 'react';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ToggleRow from '../../components/ToggleRow';
import { useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import { useRoutes } from '../routes';
import HealthNotices from '../setup/HealthNotices';
import NextBreak from './NextBreak';
import SessionDecks from './SessionDecks';

export default function Home(): ReactElement {
  const services = useServices();
  const navigation = useRoutes();
  const { paused, watchedApps } = useObservable(services.settings);
  const decks = useObservable(services.library.decks);
  const problem = useObservable(services.problem);
  const saving = useJob();
  const hasCards = decks.some((deck) => deck.inSession && deck.cardCount > 0);
  const hasApps = watchedApps.some((app) => app.enabled);

  return (
    <Screen title="Swipe Study" striped>
      <HealthNotices onOpenPermissions={() => navigation.navigate('Permissions')} />
      <Notice text={problem} action={{ title: 'Dismiss', onPress: services.dismissProblem }} />
      {!hasCards && (
        <Notice
          kind="info"
          title="Next: get some cards"
          text={
            decks.length > 0
              ? 'No deck in the session has cards. Switch one on, or add one.'
              : 'Start with a language deck, or bring your own cards.'
          }
          action={{ title: 'Add cards', onPress: () => navigation.navigate('Tabs', { screen: 'Decks' }) }}
        />
      )}
      {hasCards && !hasApps && (
        <Notice
          kind="info"
          title="Next: choose your apps"
          text="Time in the apps that you choose adds up to a break."
          action={{ title: 'Choose apps', onPress: () => navigation.navigate('Tabs', { screen: 'Apps' }) }}
        />
      )}
      <NextBreak />
      <ToggleRow
        title="Pause breaks"
        value={paused}
        onChange={(isOn) => saving.run(() => services.settings.update({ paused: isOn }))}
      />
      <Notice text={saving.error} />
      {hasCards && <SessionDecks decks={decks} />}
    </Screen>
  );
}
