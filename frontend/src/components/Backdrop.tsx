import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { colors } from './theme';

type Props = { size: number; corner?: 'topRight' | 'bottomLeft' };

const STRIPES = [colors.teal, colors.crimson, colors.amber];
const STRIPE_WIDTH = 22;
const STRIPE_STEP = 27;

/** The three 45° stripes, cutting across a corner. Text never sits on them. */
export default function Backdrop({ size, corner = 'topRight' }: Props): ReactElement {
  return (
    <View style={[styles.backdrop, styles[corner]]} aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {STRIPES.map((color, index) => {
          const near = index * STRIPE_STEP;
          const far = near + STRIPE_WIDTH;
          return (
            <Polygon
              key={color}
              fill={color}
              points={`${near},0 ${far},0 100,${100 - far} 100,${100 - near}`}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '180deg' }] },
});
