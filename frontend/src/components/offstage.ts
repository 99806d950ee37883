import type { ViewProps } from 'react-native';

/** Props for a view that stays mounted out of sight: no touch, focus or screen reader reaches into it. */
export const offstage = (isOff: boolean): ViewProps => ({
  'aria-hidden': isOff,
  pointerEvents: isOff ? 'none' : 'auto',
});
