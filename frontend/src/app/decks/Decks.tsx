import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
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

const SOURCES: Record<DeckSource, string> = {
  language: 'Language',
  pdf: 'PDF',
  csv: 'CSV',
  tsv: 'TSV',
  anki: 'Anki',
  paste: 'Pasted',
};

const WAYS_TO_ADD = [
  { route: 'LanguagePicker', title: 'Add language deck', icon: 'language' },
  { route: 'PdfImport', title: 'From PDF', icon: 'document-text' },
  { route: 'FileImport', title: 'Import file', icon: 'folder-open' },
  { route: 'PasteImport', title: 'Paste text', icon: 'clipboard' },
] as const;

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
        data={decks}
        keyExtractor={(deck) => deck.id}
        header={
          <Panel>
            <Words>
              {isEmpty
                ? 'No decks yet. Add one, and the cow has something to bring.'
                : 'Decks that are switched on take turns in your breaks. Swipe one sideways to delete it.'}
            </Words>
          </Panel>
        }
        renderItem={({ item: deck }) => (
          <SwipeToDelete onDelete={() => setDoomed(deck)}>
            {(isDragged) => (
              <Row
                title={deck.name}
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
        footer={WAYS_TO_ADD.map(({ route, title, icon }, index) => (
          <Button
            key={route}
            kind={!isEmpty ? 'quiet' : index === 0 ? 'primary' : 'plain'}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      />
      {doomed && <DeleteDeckDialog deck={doomed} job={job} onClose={() => setDoomed(null)} />}
    </Screen>
  );
}
