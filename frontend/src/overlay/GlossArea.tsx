import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';
import GlossPopover, { type Gloss } from './GlossPopover';
import type { Rig } from './rig';
import { GlossContext, type GlossControls } from './useGloss';

type Props = { rig: Rig; onPress: () => void; children: ReactNode };

/**
 * The card's touch area. The popover is drawn here, outside the text's scrolling window, which would clip it.
 * While it is open a tap only closes it, so that dismissing it does not give the answer away.
 */
export default function GlossArea({ rig, onPress, children }: Props): ReactElement {
  const area = useRef<View>(null);
  const [gloss, setGloss] = useState<Gloss | null>(null);
  const close = useCallback(() => setGloss(null), []);

  const controls = useMemo<GlossControls>(
    () => ({
      shown: gloss?.word ?? null,
      close,
      show: (word, lesson, target) =>
        area.current?.measureInWindow((left, top, cardWidth, cardHeight) =>
          target.measureInWindow((x, y, width, height) =>
            setGloss({
              word,
              lesson,
              anchor: { x: x - left, y: y - top, width, height },
              card: { width: cardWidth, height: cardHeight },
            }),
          ),
        ),
    }),
    [gloss, close],
  );

  return (
    <Pressable
      ref={area}
      testID="card"
      accessible={false}
      tabIndex={-1}
      onLayout={close}
      onPress={() => rig.tapped(gloss ? close : onPress)}
      style={styles.area}
    >
      <GlossContext value={controls}>{children}</GlossContext>
      {gloss && <GlossPopover key={`${gloss.anchor.x} ${gloss.anchor.y}`} {...gloss} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
