import type { ReactElement } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import type { Job } from '../../components/useJob';
import { useServices } from '../../components/useServices';
import { counted } from '../../logic/common/wording';
import type { Deck } from '../../logic/library/model';

type Props = { deck: Deck; job: Job; onClose: () => void };

export default function DeleteDeckDialog({ deck, job, onClose }: Props): ReactElement {
  const { library } = useServices();
  return (
    <ConfirmDialog
      title={`Delete “${deck.name}”?`}
      message={`Its ${counted(deck.cardCount, 'card')} and your progress in it will be gone for good.`}
      confirmTitle="Delete"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void job.run(() => library.deleteDeck(deck.id));
      }}
    />
  );
}
