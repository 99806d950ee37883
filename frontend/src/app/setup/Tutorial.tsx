import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { colors, gap } from '../../components/theme';
import { useJob } from '../../components/useJob';
import { useServices } from '../../components/useServices';
import Words from '../../components/Words';
import SimulatedScreen from '../../practice/SimulatedScreen';
import { startTutorialPhone, type TutorialPhone } from '../../practice/tutorialPhone';
import VideoFeed from '../../practice/VideoFeed';
import { useRoutes } from '../routes';
import { afterStatus, STEP_COUNT, stepOf, TUTORIAL_START } from './tutorialSteps';

export default function Tutorial(): ReactElement {
  const { settings, reportProblem } = useServices();
  const navigation = useRoutes();
  const { width, height } = useSafeAreaFrame();
  const saving = useJob();
  const [phone] = useState<TutorialPhone>(() => startTutorialPhone(settings.get(), reportProblem));
  const [state, setState] = useState(TUTORIAL_START);
  const step = stepOf(state, settings.get().mode !== 'swipe');

  useEffect(() => {
    phone.loop.progress.subscribe(({ status }) => setState((before) => afterStatus(before, status)));
    return phone.loop.stop;
  }, [phone]);

  useEffect(() => {
    if (state.status === 'counting' && state.hasFinishedBreak && !state.hasExtended) phone.hurryCow();
  }, [phone, state]);

  async function leave(): Promise<void> {
    if (settings.get().tutorialDone) return navigation.goBack();
    // If the mark cannot be saved the user is told, and a second press still lets them in.
    if (saving.error || (await saving.run(() => settings.update({ tutorialDone: true })))) {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Permissions' }] });
    }
  }

  const isWide = width > height && height < 560;
  return (
    <SafeAreaView style={[styles.screen, isWide && styles.row]}>
      <ScrollView
        style={isWide ? styles.coachBeside : styles.coachAbove}
        contentContainerStyle={styles.coach}
      >
        <View style={styles.top}>
          <View style={styles.titles}>
            <Words kind="note">
              Step {step.number} of {STEP_COUNT}
            </Words>
            <Words kind="heading">{step.title}</Words>
          </View>
          <Button
            kind={step.isLast ? 'primary' : 'quiet'}
            title={step.isLast ? 'Continue' : 'Skip'}
            onPress={leave}
          />
        </View>
        <Words aria-live="polite">{step.text}</Words>
        <Notice text={saving.error} />
      </ScrollView>
      <SimulatedScreen device={phone.device} rig={phone.rig}>
        <VideoFeed device={phone.device} onAdvance={step.number === 1 ? phone.hurryCow : undefined} />
      </SimulatedScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  row: { flexDirection: 'row' },
  coachAbove: { flexGrow: 0, minHeight: 122, maxHeight: '30%', backgroundColor: colors.panel },
  coachBeside: { flexGrow: 0, width: '28%', backgroundColor: colors.panel },
  coach: { paddingHorizontal: 16, paddingVertical: 10, gap: 6 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
