import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import { AI_LANGUAGE_NAMES } from '../../logic/ai/languages';
import { useRoutes } from '../routes';
import DownloadControls from './DownloadControls';
import { useModelState } from './useModelState';

export default function AiModel(): ReactElement {
  const navigation = useRoutes();
  const { start, pause, remove, licenceUrl } = useServices().modelDownload;
  const [state, job] = useModelState();
  const [askingToDelete, setAskingToDelete] = useState(false);

  function discard(): void {
    setAskingToDelete(false);
    void job.run(remove);
  }

  return (
    <Screen title="AI model" onBack={navigation.goBack}>
      <Words>
        A small AI can write summaries and questions from a PDF. It is free and runs on this phone, so your
        documents stay here.
      </Words>
      <Notice text={job.error} />
      <DownloadControls
        state={state}
        onStart={start}
        onPause={pause}
        onCancel={discard}
        onDelete={() => setAskingToDelete(true)}
      />
      <Words kind="strong">Languages</Words>
      <Words>{AI_LANGUAGE_NAMES}</Words>
      <Words kind="strong">Licence</Words>
      <Words kind="note">
        The model is LFM2.5-350M by Liquid AI, Inc., under the LFM Open License v1.0. That licence does not
        cover commercial use by organisations with an annual revenue of US$10 million or more.
      </Words>
      {licenceUrl && (
        <Button
          kind="quiet"
          title="Read the licence"
          onPress={() => job.run(() => Linking.openURL(licenceUrl))}
        />
      )}
      {askingToDelete && (
        <ConfirmDialog
          title="Delete the model?"
          message="Your cards stay. To write more, the AI has to be downloaded again."
          confirmTitle="Delete"
          onConfirm={discard}
          onCancel={() => setAskingToDelete(false)}
        />
      )}
    </Screen>
  );
}
