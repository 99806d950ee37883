import { playMoo } from '../playMoo';
import { createSimulatedDevice, OWN_APP, type SimulatedDevice } from '../simulatedDevice';
import { PHONE_APPS } from './phoneApps';

const KEY = 'practicePhone';
const ANDROID_12 = 31;

/** The browser's phone. Like a real one it keeps its permissions and version when the app restarts. */
export function createPracticeDevice(): SimulatedDevice {
  const kept = new URLSearchParams(localStorage.getItem(KEY) ?? '');
  const device = createSimulatedDevice(
    {
      app: OWN_APP,
      apiLevel: Number(kept.get('apiLevel')) || ANDROID_12,
      overlayAllowed: kept.get('overlayAllowed') === 'true',
      serviceEnabled: kept.get('serviceEnabled') === 'true',
    },
    PHONE_APPS.map(({ packageId, label }) => ({ packageId, label })),
    playMoo,
  );
  device.state.subscribe((state) => {
    for (const name of ['apiLevel', 'overlayAllowed', 'serviceEnabled'] as const)
      kept.set(name, String(state[name]));
    localStorage.setItem(KEY, kept.toString());
  });
  return device;
}
