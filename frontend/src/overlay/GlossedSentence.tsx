import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import LanguageText from '../components/LanguageText';
import { colors, radius, touchTarget } from '../components/theme';
import type { GlossedWord, Lesson } from '../logic/library/model';
import type { Rig } from './rig';

type Props = { rig: Rig; words: GlossedWord[]; lesson: Lesson };

export default function GlossedSentence({ rig, words, lesson }: Props): ReactElement {
  const [open, setOpen] = useState<number | null>(null);
  const gloss = open === null ? undefined : words[open];

  function toggle(index: number, word: GlossedWord): void {
    setOpen(index === open ? null : index);
    rig.overlay.send({ type: 'wordTapped', word: word.text });
  }

  return (
    <View>
      <View style={styles.sentence}>
        {words.map((word, index) =>
          word.meaning ? (
            <Pressable
              key={index}
              role="button"
              aria-expanded={index === open}
              onPress={() => rig.tapped(() => toggle(index, word))}
              style={styles.word}
            >
              <LanguageText lang={lesson.lang} style={styles.text}>
                {word.text}
              </LanguageText>
            </Pressable>
          ) : (
            <LanguageText key={index} lang={lesson.lang} style={styles.text}>
              {word.text}
            </LanguageText>
          ),
        )}
      </View>
      {gloss && (
        <View role="status" style={styles.popover}>
          <LanguageText lang={lesson.nativeLang} style={styles.meaning}>
            {gloss.meaning}
          </LanguageText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center' },
  word: { minHeight: touchTarget, justifyContent: 'center' },
  text: { fontSize: 20, color: colors.onSurface },
  popover: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    padding: 10,
    borderRadius: radius,
    backgroundColor: colors.ground,
  },
  meaning: { fontSize: 17, color: colors.onGround },
});
