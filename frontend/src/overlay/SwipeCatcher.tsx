import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../components/theme';
import type { OverlayView } from '../logic/overlay/host';
import Glyph from './Glyph';

type Props = { view: OverlayView };

/** Invisible over a feed's video. In other apps it would hide buttons, so there it is a strip that can be seen. */
export default function SwipeCatcher({ view }: Props): ReactElement | null {
  if (view.cow?.catcher !== 'strip') return null;
  return (
    <View style={styles.strip} aria-hidden>
      {[0, 1, 2].map((chevron) => (
        <Glyph key={chevron} name="up" color={colors.amber} size={26} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: 24,
    borderWidth: 2,
    borderColor: colors.amber,
    backgroundColor: colors.scrim,
  },
});
