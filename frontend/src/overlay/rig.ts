import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Animated, Easing } from 'react-native';
import { motionMs } from '../components/useReducedMotion';
import type { ReportProblem } from '../logic/common/problems';
import type { OverlayControls } from '../logic/overlay/host';
import { createPager, type Motion, type Pager } from '../logic/overlay/pager';

/** What the three surfaces share: a pan on one moves the cards on another. */
export type Rig = {
  overlay: OverlayControls;
  pager: Pager;
  position: Animated.Value;
  reportProblem: ReportProblem;
  /** Runs a handler; an error in it removes the overlay instead of ending the process. */
  guarded: (handler: () => void) => void;
  /** As `guarded`, but ignores the press that a mouse sends at the end of a drag. */
  tapped: (handler: () => void) => void;
  setDragged: (dragged: boolean) => void;
};

const GLIDE_MS = 220;
const CLICK_AFTER_DRAG_MS = 80;

/** A phone with no vibrator just does not tick. */
export const hapticTick = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);

export function createRig(overlay: OverlayControls, reportProblem: ReportProblem): Rig {
  const position = new Animated.Value(0);
  let current = 0;
  let ignoresPressUntil = 0;
  position.addListener(({ value }) => (current = value));

  const motion: Motion = {
    position: () => current,
    jumpTo: (value) => position.setValue(value),
    glideTo: (toValue, done) =>
      Animated.timing(position, {
        toValue,
        duration: motionMs(GLIDE_MS),
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start(({ finished }) => finished && guarded(done)),
  };

  function guarded(handler: () => void): void {
    try {
      handler();
    } catch (error) {
      overlay.send({ type: 'overlayLost', error });
    }
  }

  return {
    overlay,
    position,
    reportProblem,
    guarded,
    pager: createPager(overlay, motion, hapticTick),
    tapped: (handler) => performance.now() >= ignoresPressUntil && guarded(handler),
    setDragged: (dragged) => (ignoresPressUntil = dragged ? performance.now() + CLICK_AFTER_DRAG_MS : 0),
  };
}
