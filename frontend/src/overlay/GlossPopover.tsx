import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import LanguageText from '../components/LanguageText';
import { colors, gap, radius } from '../components/theme';
import { placePopover, POPOVER_MARGIN } from '../logic/language/glossLayout';
import type { GlossedWord, Lesson } from '../logic/library/model';
import type { Frame } from '../logic/watching/device';

/** `anchor` is where the word is on the card. */
export type Gloss = {
  word: GlossedWord;
  lesson: Lesson;
  anchor: Frame;
  card: { width: number; height: number };
};

const ARROW = 12;

export default function GlossPopover({ word, lesson, anchor, card }: Gloss): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const place = size && placePopover(anchor, size, card);
  // Moved by a transform, so that its place cannot change how its text wraps.
  const position = place
    ? { transform: [{ translateX: place.left }, { translateY: place.top }] }
    : styles.unmeasured;

  return (
    <View
      testID="gloss"
      role="status"
      accessible
      aria-live="polite"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.popover, { maxWidth: card.width - 2 * POPOVER_MARGIN }, position]}
    >
      {place && place.side !== 'over' && (
        <View
          style={[
            styles.arrow,
            styles[place.side],
            { left: anchor.x + (anchor.width - ARROW) / 2 - place.left },
          ]}
        />
      )}
      <View style={styles.spelling}>
        <LanguageText lang={lesson.lang} style={styles.word}>
          {word.text}
        </LanguageText>
        {!!word.reading && (
          <LanguageText lang={lesson.lang} style={styles.reading}>
            {word.reading}
          </LanguageText>
        )}
      </View>
      <LanguageText lang={lesson.nativeLang} style={styles.meaning}>
        {word.meaning}
      </LanguageText>
    </View>
  );
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    top: 0,
    left: 0,
    minWidth: 72,
    paddingHorizontal: gap,
    paddingVertical: 8,
    borderRadius: radius,
    backgroundColor: colors.panel,
  },
  unmeasured: { opacity: 0 },
  arrow: {
    position: 'absolute',
    width: ARROW,
    height: ARROW,
    backgroundColor: colors.panel,
    transform: [{ rotate: '45deg' }],
  },
  above: { bottom: -ARROW / 2 },
  below: { top: -ARROW / 2 },
  spelling: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 8,
  },
  word: { flexShrink: 1, fontSize: 17, fontWeight: 'bold', color: colors.amber },
  reading: { flexShrink: 1, fontSize: 15, textAlign: 'center', color: colors.mutedOnGround },
  meaning: { fontSize: 17, textAlign: 'center', color: colors.onGround },
});
