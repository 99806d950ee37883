import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AiBadge from '../../components/AiBadge';
import Button from '../../components/Button';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useJob } from '../../components/useJob';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import { counted } from '../../logic/common/wording';
import DiscardGuard from '../DiscardGuard';
import type { RouteProps } from '../routes';
import DeleteDeckDialog from './DeleteDeckDialog';
import { useCardPages } from './useCardPages';

export default function DeckDetail({ navigation, route }: RouteProps<'DeckDetail'>): ReactElement | null {
  const { deckId } = route.params;
  const { library } = useServices();
  const deck = useObservable(library.decks).find(({ id }) => id === deckId);
  const [search, setSearch] = useState('');
  const [newName, setNewName] = useState<string | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { cards, error, loadMore } = useCardPages(deckId, search.trim());
  const renaming = useJob();
  const deleting = useJob();

  useEffect(() => {
    // Not goBack, which would close only a card that was opened while the deck was being deleted.
    if (!deck) navigation.popTo('Tabs');
  }, [deck, navigation]);
  if (!deck) return null;

  async function rename(): Promise<void> {
    if (await renaming.run(() => library.renameDeck(deckId, newName ?? ''))) setNewName(null);
  }

  const header = (
    <>
      <Words kind="heading" numberOfLines={4}>
        {deck.name}
      </Words>
      <View style={styles.summary}>
        <Words style={styles.count}>{counted(deck.cardCount, 'card')}</Words>
        <IconButton
          icon="pencil"
          label="Rename the deck"
          onPress={() => setNewName(newName === null ? deck.name : null)}
        />
        <IconButton icon="trash" label="Delete the deck" onPress={() => setIsDeleting(true)} />
      </View>
      {newName !== null && (
        <>
          <Field
            label="Deck name"
            autoFocus
            value={newName}
            onChangeText={setNewName}
            onSubmitEditing={rename}
            error={renaming.error}
          />
          <Button title="Save the name" onPress={rename} />
        </>
      )}
      <Notice text={error ?? deleting.error} />
      <Field
        label="Search cards"
        hideLabel
        maxLength={200}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
    </>
  );
  return (
    <Screen
      title="Deck"
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        <Button
          kind="primary"
          icon="add"
          title="Add a card"
          onPress={() => navigation.navigate('CardEditor', { deckId })}
        />
      }
    >
      <List
        data={cards}
        keyExtractor={(card) => card.id}
        onEndReached={loadMore}
        header={header}
        empty={
          cards
            ? search
              ? 'No card matches. Try other words.'
              : 'This deck has no cards. Add one below.'
            : undefined
        }
        renderItem={({ item: card }) => (
          <Row
            title={card.front || 'Picture'}
            detail={card.back || 'Picture'}
            titleLang={card.lesson?.lang}
            detailLang={card.lesson?.nativeLang}
            lines={2}
            onPress={() => navigation.navigate('CardEditor', { deckId, cardSeq: card.seq })}
          >
            {card.aiGenerated && <AiBadge />}
          </Row>
        )}
      />
      {isDeleting && <DeleteDeckDialog deck={deck} job={deleting} onClose={() => setIsDeleting(false)} />}
      <DiscardGuard hasUnsaved={newName !== null && newName !== deck.name} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
