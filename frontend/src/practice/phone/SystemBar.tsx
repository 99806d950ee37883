import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { colors, touchTarget } from '../../components/theme';
import Words from '../../components/Words';
import type { Services } from '../../logic/services';
import { INTERVAL_MINUTES } from '../../logic/settings/settings';
import { LAUNCHER, OWN_APP, type SimulatedDevice } from '../simulatedDevice';

type Props = { device: SimulatedDevice; services: Services };

const HINT_MS = 4000;

/** The phone's own buttons, and the ones that skip time. */
export default function SystemBar({ device, services: { progress } }: Props): ReactElement {
  const [hint, setHint] = useState<object | null>(null);
  useEffect(() => {
    const timer = hint && setTimeout(() => setHint(null), HINT_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [hint]);

  function skip(seconds: number, goOn?: () => boolean): void {
    const before = progress.get();
    device.skip(seconds, goOn);
    setHint(progress.get() === before && !device.windows.get() ? {} : null);
  }
  const skips = [
    { title: '+1 min', run: () => skip(60) },
    {
      title: 'Skip to cow',
      run: () => skip(INTERVAL_MINUTES.most * 60, () => progress.get().status === 'counting'),
    },
  ];

  return (
    <View role="toolbar" aria-label="Practice phone" style={styles.bar}>
      {hint && (
        <Words role="status" style={styles.hint}>
          Time counts only in an app that you chose, with both permissions on, and in a feed only on its
          videos.
        </Words>
      )}
      <IconButton icon="apps" label="Launcher" onPress={() => device.open(LAUNCHER)} />
      <IconButton icon="school" label="Open Swipe Study" onPress={() => device.open(OWN_APP)} />
      <IconButton
        icon="lock-closed"
        label="Lock"
        onPress={() => device.change({ locked: true, keyboard: false })}
      />
      {skips.map(({ title, run }) => (
        <Pressable
          key={title}
          role="button"
          onPress={run}
          style={({ pressed }) => [styles.skip, pressed && styles.pressed]}
        >
          <Words kind="note" maxFontSizeMultiplier={1} style={styles.skipTitle}>
            {title}
          </Words>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    backgroundColor: colors.panel,
    userSelect: 'none',
  },
  skip: {
    flexShrink: 1,
    minHeight: touchTarget,
    minWidth: touchTarget,
    paddingHorizontal: 6,
    justifyContent: 'center',
  },
  skipTitle: { color: colors.amber, fontWeight: 'bold', textAlign: 'center' },
  pressed: { opacity: 0.6 },
  hint: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    padding: 12,
    backgroundColor: colors.line,
    pointerEvents: 'none',
  },
});
