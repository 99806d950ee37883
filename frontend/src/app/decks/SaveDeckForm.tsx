import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import Field from '../../components/Field';
import JobProgress from '../../components/JobProgress';
import { useJob } from '../../components/useJob';
import { useServices } from '../../components/useServices';
import { counted } from '../../logic/common/wording';
import type { DraftDeck } from '../../logic/library/model';
import { useRoutes } from '../routes';

/** The draft's name is a suggestion, which the user can change. */
type Props = { draft: DraftDeck; disabled?: boolean };

/** The last step of every import. */
export default function SaveDeckForm({ draft, disabled }: Props): ReactElement {
  const { library } = useServices();
  const navigation = useRoutes();
  const [typedName, setTypedName] = useState<string | null>(null);
  const saving = useJob();
  const name = typedName ?? draft.name;

  async function save(): Promise<void> {
    const isSaved = await saving.run((checkpoint) => library.addDeck({ ...draft, name }, checkpoint));
    if (isSaved) navigation.popTo('Tabs', { screen: 'Decks' });
  }

  return (
    <>
      {!saving.busy && <Field label="Deck name" value={name} onChangeText={setTypedName} />}
      <JobProgress job={saving} label="Saving…" />
      {/* Stays in its place while saving, or the second tap of a double tap would land on Cancel. */}
      <Button
        kind="primary"
        title={`Save ${counted(draft.cards.length, 'card')}`}
        disabled={disabled || saving.busy || draft.cards.length === 0}
        onPress={save}
      />
    </>
  );
}
