import { AccessibilityInfo } from 'react-native';
import { createObservable } from '../logic/common/observable';
import { useObservable } from './useObservable';

const reducedMotion = createObservable(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export const useReducedMotion = (): boolean => useObservable(reducedMotion);

export const motionMs = (ms: number): number => (reducedMotion.get() ? 0 : ms);
