import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import JobProgress from '../../components/JobProgress';
import Screen from '../../components/Screen';
import { useJob } from '../../components/useJob';
import Words from '../../components/Words';
import type { Layout } from '../../logic/importing/paste/layout';
import { NEEDS_PAIRS, readPaste, type PastedCards } from '../../logic/importing/paste/readPaste';
import DiscardGuard from '../DiscardGuard';
import { useRoutes } from '../routes';
import Preview from './Preview';
import SeparatorChoice from './SeparatorChoice';

/** The cards, with the input that they were read from. */
type Reading = PastedCards & { text: string; chosen: Layout | null };

const TYPING_PAUSE_MS = 200;

export default function PasteImport(): ReactElement {
  const navigation = useRoutes();
  const job = useJob();
  const { run } = job;
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<Layout | null>(null);
  const [reading, setReading] = useState<Reading | null>(null);
  const [cancelled, setCancelled] = useState(false);

  const read = useCallback(() => {
    setCancelled(false);
    void run(async (checkpoint) => {
      const pasted = await readPaste(text, chosen, checkpoint);
      await checkpoint(1, 1);
      setReading({ ...pasted, text, chosen });
    });
  }, [run, text, chosen]);

  useEffect(() => {
    const pause = setTimeout(read, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [read]);

  function cancel(): void {
    job.cancel();
    setCancelled(true);
  }

  return (
    <Screen title="Paste text" onBack={navigation.goBack}>
      <DiscardGuard hasUnsaved={/\S/.test(text)} />
      <Field
        label="Your text"
        placeholder={'cow - la vaca\nmilk - la leche'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.text}
      />
      {/* A short text is read before it reports any progress, so the panel doesn't flash at every key. */}
      {(!job.busy || job.progress > 0) && <JobProgress job={{ ...job, cancel }} label="Reading…" />}
      {cancelled && <Button title="Read the text" onPress={read} />}
      {reading?.text ? (
        <Preview
          draft={{ name: 'Pasted cards', source: 'paste', cards: reading.cards }}
          skipped={reading.skipped}
          advice={NEEDS_PAIRS}
          outdated={reading.text !== text || reading.chosen !== chosen}
        >
          <SeparatorChoice chosen={chosen} used={reading.layout} onChange={setChosen} />
        </Preview>
      ) : (
        <Words kind="note">
          Paste a Quizlet set, your notes or a quiz from an AI assistant. The cards appear here.
        </Words>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { height: 160 },
});
