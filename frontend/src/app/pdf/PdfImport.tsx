import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import JobProgress from '../../components/JobProgress';
import Screen from '../../components/Screen';
import Words from '../../components/Words';
import { MAX_MEGABYTES } from '../../logic/pdf/limits';
import DiscardGuard from '../DiscardGuard';
import type { RouteProps } from '../routes';
import PdfPreview from './PdfPreview';
import { usePdfReader, type OpenedPdf } from './usePdfReader';

type Props = RouteProps<'PdfImport'>;

export default function PdfImport({ navigation }: Props): ReactElement {
  const [opened, setOpened] = useState<{ pdf: OpenedPdf; turn: number } | null>(null);
  const { job, step, reader, choose } = usePdfReader((pdf) =>
    setOpened((last) => ({ pdf, turn: (last?.turn ?? 0) + 1 })),
  );

  const chooser = (
    <>
      <JobProgress job={job} label={step} />
      {!job.busy && (
        <Button
          kind={opened ? 'quiet' : 'primary'}
          icon="document-text"
          title={opened ? 'Choose another PDF' : 'Choose a PDF'}
          onPress={choose}
        />
      )}
    </>
  );
  return (
    <Screen title="From PDF" onBack={navigation.goBack} scrolls={!opened}>
      {opened ? (
        <PdfPreview key={opened.turn} pdf={opened.pdf} chooser={chooser} />
      ) : (
        <>
          <Words>
            Turn lecture slides, notes or a glossary into cards. You see them all before they are saved.
          </Words>
          <Words kind="note">
            The PDF is read on this phone and can be up to {MAX_MEGABYTES} MB. Scanned pages are read in
            English only.
          </Words>
          {chooser}
        </>
      )}
      {reader}
      <DiscardGuard hasUnsaved={opened !== null && opened.pdf.cards.length > 0} />
    </Screen>
  );
}
