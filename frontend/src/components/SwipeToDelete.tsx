import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import Icon from './Icon';
import { colors, radius } from './theme';

/** `children` is told when the row is being dragged, since a mouse ends a drag with a press. */
type Props = { onDelete: () => void; children: (isDragged: boolean) => ReactNode };

const bin = (): ReactElement => (
  <View style={styles.bin}>
    <Icon name="trash" color={colors.onGround} />
  </View>
);

// Swipeable is deprecated, but its successor needs Reanimated.
export default function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const [isDragged, setIsDragged] = useState(false);
  return (
    <Swipeable
      renderLeftActions={bin}
      renderRightActions={bin}
      containerStyle={[styles.row, isDragged && styles.dragged]}
      onSwipeableOpenStartDrag={() => setIsDragged(true)}
      onSwipeableClose={() => setIsDragged(false)}
      onSwipeableWillOpen={onDelete}
      onSwipeableOpen={(_side, row) => row.close()}
    >
      {children(isDragged)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius, userSelect: 'none' },
  dragged: { backgroundColor: colors.danger },
  bin: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
