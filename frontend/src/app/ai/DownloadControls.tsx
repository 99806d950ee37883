import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import ProgressBar from '../../components/ProgressBar';
import Words from '../../components/Words';
import { megabytes, type ModelState } from '../../logic/ai/modelDownload';

type Props = {
  state: ModelState;
  /** Null in a build without a server. */
  onStart: (() => void) | null;
  onPause: () => void;
  onCancel: () => void;
  onDelete: () => void;
};

export default function DownloadControls({
  state,
  onStart,
  onPause,
  onCancel,
  onDelete,
}: Props): ReactElement | null {
  if (state.status === 'unknown') return null;
  if (state.status === 'ready') {
    return (
      <Panel>
        <Words kind="strong">Ready</Words>
        <Words>
          The model takes up {megabytes(state.bytesTotal)}. To use it, choose From PDF under Decks.
        </Words>
        <Button kind="quiet" title="Delete model" onPress={onDelete} />
      </Panel>
    );
  }

  const cancel = <Button kind="quiet" title="Cancel download" onPress={onCancel} />;
  if (!onStart) {
    return (
      <>
        <Notice
          kind="info"
          text="This build of the app has no HTTPS download server, so it cannot get the model. PDF cards work without it."
        />
        {state.status === 'paused' && cancel}
      </>
    );
  }

  switch (state.status) {
    case 'absent':
      return <Button kind="primary" title="Download (about 230 MB)" onPress={onStart} />;
    case 'failed':
      return (
        <Notice
          title="Download failed"
          text={state.reason}
          action={{ title: 'Try again', onPress: onStart }}
        />
      );
    case 'connecting':
    case 'checking':
      return (
        <Panel>
          <Words kind="strong">
            {state.status === 'connecting' ? 'Connecting…' : 'Checking the download…'}
          </Words>
          {cancel}
        </Panel>
      );
    case 'downloading':
    case 'paused':
      return (
        <Panel>
          <Words kind="strong">{state.status === 'paused' ? 'Paused' : 'Downloading'}</Words>
          <ProgressBar label="Download progress" value={state.bytesDone / state.bytesTotal} />
          <Words>
            {megabytes(state.bytesDone)} of {megabytes(state.bytesTotal)}
          </Words>
          {state.status === 'paused' ? (
            <Button kind="primary" title="Resume" onPress={onStart} />
          ) : (
            <Button title="Pause" onPress={onPause} />
          )}
          {cancel}
        </Panel>
      );
  }
}
