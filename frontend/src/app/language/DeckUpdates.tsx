import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import JobProgress from '../../components/JobProgress';
import Notice from '../../components/Notice';
import { useJob } from '../../components/useJob';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import type { Checkpoint } from '../../logic/common/checkpoint';
import type { DeckServer } from '../../logic/common/deckServer';
import { counted } from '../../logic/common/wording';
import { languageDecks, updateDecks } from '../../logic/language/update';

export default function DeckUpdates(): ReactElement {
  const { library, deckServer } = useServices();
  const [outcome, setOutcome] = useState<string | null>(null);
  const job = useJob();

  async function check(server: DeckServer, checkpoint: Checkpoint): Promise<void> {
    setOutcome(null);
    if (languageDecks(library.decks.get()).length === 0)
      return setOutcome('You have no language deck to update yet. Add one first.');
    const count = await updateDecks(library, server, checkpoint);
    setOutcome(
      count === 0
        ? 'Your language decks are up to date.'
        : `Updated ${counted(count, 'deck')}. Your progress and your own changes are kept.`,
    );
  }

  if (!deckServer)
    return <Words kind="note">This build has no server, so it cannot check for updates.</Words>;
  return (
    <>
      <Notice kind="info" text={outcome} />
      <JobProgress job={job} label="Checking for updates…" />
      {!job.busy && (
        <Button
          kind="quiet"
          icon="refresh"
          title="Check for updates"
          onPress={() => job.run((checkpoint) => check(deckServer, checkpoint))}
        />
      )}
    </>
  );
}
