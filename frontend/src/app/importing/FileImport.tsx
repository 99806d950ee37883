import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import JobProgress from '../../components/JobProgress';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useJob } from '../../components/useJob';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import { readFile, type FileCards } from '../../logic/importing/readFile';
import { NEEDS_TWO_COLUMNS } from '../../logic/importing/readTextFile';
import type { MappedTable } from '../../logic/importing/table/columns';
import { tableCards } from '../../logic/importing/table/tableCards';
import DiscardGuard from '../DiscardGuard';
import { useRoutes } from '../routes';
import ColumnChoice from './ColumnChoice';
import Preview from './Preview';

// Android knows no type for .apkg, and apps disagree on that of a CSV, so a filter would hide good files.
const ANY_FILE = ['*/*'];

export default function FileImport(): ReactElement {
  const { pickFile, openSqlBytes } = useServices();
  const navigation = useRoutes();
  const picking = useJob();
  const reading = useJob();
  const [fileName, setFileName] = useState('');
  const [found, setFound] = useState<FileCards | null>(null);

  function pick(): void {
    void picking.run(async () => {
      const file = await pickFile(ANY_FILE);
      if (!file) return;
      setFound(null);
      setFileName(file.name);
      void reading.run(async (checkpoint) => {
        const cards = await readFile(file, openSqlBytes, checkpoint);
        await checkpoint(1, 1);
        setFound(cards);
      });
    });
  }

  function mapAgain(before: FileCards, columns: MappedTable): void {
    void reading.run(async (checkpoint) => {
      const imported = await tableCards(columns.table, columns.mapping, checkpoint);
      await checkpoint(1, 1);
      setFound({ ...before, ...imported, columns });
    });
  }

  return (
    <Screen title="Import file" onBack={navigation.goBack}>
      <Words kind={fileName ? 'strong' : 'body'}>
        {fileName || 'Choose a CSV or TSV file from a spreadsheet, or an Anki deck (.apkg), of up to 20 MB.'}
      </Words>
      <Button
        kind={found ? 'quiet' : 'primary'}
        title={fileName ? 'Choose another file' : 'Choose a file'}
        onPress={pick}
      />
      <Notice text={picking.error} />
      {(!found || !reading.busy || reading.progress > 0) && <JobProgress job={reading} label="Reading…" />}
      {found && (
        <Preview
          draft={{ name: found.name, source: found.source, cards: found.cards }}
          skipped={found.skipped}
          advice={NEEDS_TWO_COLUMNS}
          outdated={reading.busy}
        >
          {found.columns && (
            <ColumnChoice value={found.columns} onChange={(columns) => mapAgain(found, columns)} />
          )}
        </Preview>
      )}
      <DiscardGuard hasUnsaved={!!found?.cards.length} />
    </Screen>
  );
}
