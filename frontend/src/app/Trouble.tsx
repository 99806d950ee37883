import { useState, type ReactElement } from 'react';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import { explain } from '../logic/common/errors';

/** `startAfresh` is offered only for a damaged database. */
export type Failure = { error: unknown; retry: () => void; startAfresh?: () => void };

/** Shown in place of the app when it cannot start or draw. */
export default function Trouble({ error, retry, startAfresh }: Failure): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Screen title="Swipe Study">
      <Notice text={explain(error)} />
      <Button title="Try again" onPress={retry} />
      {startAfresh && (
        <Button kind="quiet" title="Delete all data and start afresh" onPress={() => setIsAsking(true)} />
      )}
      {startAfresh && isAsking && (
        <ConfirmDialog
          title="Delete all data?"
          message="The damaged file goes, with every deck and all progress in it. This cannot be undone."
          confirmTitle="Delete everything"
          onConfirm={startAfresh}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
