import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Cow from '../../components/Cow';
import Panel from '../../components/Panel';
import ProgressBar from '../../components/ProgressBar';
import { gap } from '../../components/theme';
import { useObservable } from '../../components/useObservable';
import { useServices } from '../../components/useServices';
import { useWhileInFront } from '../../components/useWhileInFront';
import Words from '../../components/Words';
import { counted, minutesAndSeconds } from '../../logic/common/wording';

export default function NextBreak(): ReactElement {
  const services = useServices();
  const { status, accumulatedSec, cardsShown } = useWhileInFront(services.progress);
  const { intervalMin, paused, watchedApps } = useObservable(services.settings);
  const interval = intervalMin * 60;
  const isDue = status !== 'counting';
  const used = isDue ? interval : accumulatedSec;
  const headline = isDue ? 'A break is due' : `Next break in ${minutesAndSeconds(interval - used)}`;
  const apps = watchedApps.filter((app) => app.enabled).map((app) => app.label);

  return (
    <Panel>
      <View style={styles.top}>
        <Cow size={64} face={paused ? 'cool' : isDue ? 'happy' : 'waiting'} />
        <View style={styles.text}>
          <Words kind="heading">{paused ? 'Breaks are paused' : headline}</Words>
          <Words kind="note">
            {minutesAndSeconds(used)} of {minutesAndSeconds(interval)} in your apps
            {cardsShown > 0 && ` · ${counted(cardsShown, 'card')} done`}
          </Words>
        </View>
      </View>
      <ProgressBar label="Time to the next break" value={used / interval} />
      {apps.length > 0 && (
        <Words kind="note" numberOfLines={3}>
          Your apps: {apps.join(', ')}
        </Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap },
  text: { flex: 1, gap: 2 },
});
