import type { ReactElement } from 'react';
import RadioGroup from '../../components/RadioGroup';
import ToggleRow from '../../components/ToggleRow';
import { useObservable } from '../../components/useObservable';
import type { SimulatedDevice } from '../simulatedDevice';
import SystemPage from './SystemPage';

type Props = { device: SimulatedDevice };

const PERMISSIONS = [
  { name: 'overlayAllowed', title: 'Display over other apps' },
  { name: 'serviceEnabled', title: 'Accessibility service' },
] as const;

const VERSIONS = [
  { value: 27, label: 'Android 8' },
  { value: 31, label: 'Android 12' },
  { value: 35, label: 'Android 15' },
];

export default function SystemSettings({ device }: Props): ReactElement {
  const phone = useObservable(device.state);

  function restartWith(apiLevel: number): void {
    device.change({ apiLevel });
    location.reload();
  }

  return (
    <SystemPage title="Phone settings" backLabel="Back to Swipe Study" onBack={device.openOwnApp}>
      {PERMISSIONS.map(({ name, title }) => (
        <ToggleRow
          key={name}
          title={title}
          detail="Swipe Study"
          value={phone[name]}
          onChange={(isOn) => device.change({ [name]: isOn })}
        />
      ))}
      <RadioGroup
        label="Version (restarts the phone)"
        options={VERSIONS}
        value={phone.apiLevel}
        onChange={restartWith}
      />
    </SystemPage>
  );
}
