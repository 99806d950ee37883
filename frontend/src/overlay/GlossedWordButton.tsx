import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import LanguageText from '../components/LanguageText';
import { colors, touchTarget } from '../components/theme';
import type { Token } from '../logic/language/glossLayout';
import type { Lesson } from '../logic/library/model';
import type { Rig } from './rig';
import { useGloss } from './useGloss';

/** `joins` says on which sides the same written word goes on. */
type Props = { rig: Rig; token: Token; lesson: Lesson; joins: { left: boolean; right: boolean } };

export default function GlossedWordButton({ rig, token, lesson, joins }: Props): ReactElement {
  const { word, before, after } = token;
  const { shown, show, close } = useGloss();
  const target = useRef<View>(null);
  const isOpen = shown === word;

  function toggle(): void {
    if (isOpen) return close();
    if (target.current) show(word, lesson, target.current);
    rig.overlay.send({ type: 'wordTapped', word: word.text });
  }

  return (
    <Pressable
      ref={target}
      role="button"
      aria-label={word.text}
      aria-expanded={isOpen}
      accessibilityHint="Shows what it means"
      onPress={() => rig.tapped(toggle)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.tile,
            joins.left && styles.joinedLeft,
            joins.right && styles.joinedRight,
            pressed && styles.pressed,
            isOpen && styles.open,
          ]}
        >
          <LanguageText lang={lesson.lang} style={styles.text}>
            {before + word.text + after}
          </LanguageText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minWidth: touchTarget, minHeight: touchTarget, paddingVertical: 3 },
  tile: {
    flexGrow: 1,
    marginHorizontal: 2,
    paddingHorizontal: 5,
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.pressedSurface,
    backgroundColor: colors.onGround,
  },
  joinedLeft: { marginLeft: 0, borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinedRight: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  pressed: { backgroundColor: colors.pressedSurface },
  open: { borderColor: colors.onSurface, backgroundColor: colors.amber },
  text: { fontSize: 19, textAlign: 'center', color: colors.onSurface },
});
