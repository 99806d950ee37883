import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import ConfirmDialog from '../components/ConfirmDialog';
import { useRoutes } from './routes';

type Props = { hasUnsaved: boolean };

/** Asks before going back loses what was typed. A screen that has saved leaves with `popTo`, which passes. */
export default function DiscardGuard({ hasUnsaved }: Props): ReactElement | null {
  const navigation = useRoutes();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setLeaving(action),
  );
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
