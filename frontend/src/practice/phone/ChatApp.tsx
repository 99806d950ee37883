import type { ReactElement } from 'react';
import { LAUNCHER, type SimulatedDevice } from '../simulatedDevice';
import Conversation from './Conversation';

type Props = { device: SimulatedDevice };

const OPENING = ['Are you coming tonight?', 'Bring the flashcards.'];

export default function ChatApp({ device }: Props): ReactElement {
  return (
    <Conversation
      device={device}
      title="Chat"
      backLabel="Leave the chat"
      onBack={() => device.open(LAUNCHER)}
      opening={OPENING}
    />
  );
}
