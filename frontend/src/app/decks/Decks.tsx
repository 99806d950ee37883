import { useState, type ReactElement } from 'react';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SwipeToDelete from '../../components/SwipeToDelete';
import Toggle from '../../components/Toggle';
import { useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import { counted } from '../../logic/common/wording';
import type { Deck, DeckSource } from '../../logic/library/model';
import { useRoutes } from '../routes';
import DeleteDeckDialog from './DeleteDeckDialog';
import WaysToAdd from './WaysToAdd';

const SOURCES: Record<DeckSource, string> = {
  language: 'Language',
  pdf: 'PDF',
  csv: 'CSV',
  tsv: 'TSV',
  anki: 'Anki',
  paste: 'Pasted',
};

export default function Decks(): ReactElement {
  const { library } = useServices();
  const navigation = useRoutes();
  const decks = useObservable(library.decks);
  const [doomed, setDoomed] = useState<Deck | null>(null);
  const job = useJob();
  const isEmpty = decks.length === 0;

  return (
    <Screen title="Decks" striped scrolls={false} footer={job.error && <Notice text={job.error} />}>
      <List
        // Newest first, so that a deck just made is in view.
        data={[...decks].reverse()}
        keyExtractor={(deck) => deck.id}
        header={
          <>
            {isEmpty && (
              <Panel>
                <Words>No decks yet. Add one, and the cow has something to bring.</Words>
              </Panel>
            )}
            <WaysToAdd compact={!isEmpty} />
          </>
        }
        renderItem={({ item: deck }) => (
          <SwipeToDelete onDelete={() => setDoomed(deck)}>
            {(isDragged) => (
              <Row
                title={deck.name}
                lines={3}
                detail={`${SOURCES[deck.source]} · ${counted(deck.cardCount, 'card')}`}
                onPress={() => !isDragged && navigation.navigate('DeckDetail', { deckId: deck.id })}
                accessibilityActions={[{ name: 'delete', label: 'Delete the deck' }]}
                onAccessibilityAction={() => setDoomed(deck)}
                action={
                  <Toggle
                    label={`${deck.name} in the session`}
                    value={deck.inSession}
                    onChange={(isOn) => !isDragged && job.run(() => library.setInSession(deck.id, isOn))}
                  />
                }
              />
            )}
          </SwipeToDelete>
        )}
        footer={
          !isEmpty && (
            <Panel>
              <Words>
                Decks that are switched on take turns in your breaks. Swipe one sideways to delete it.
              </Words>
            </Panel>
          )
        }
      />
      {doomed && <DeleteDeckDialog deck={doomed} job={job} onClose={() => setDoomed(null)} />}
    </Screen>
  );
}
