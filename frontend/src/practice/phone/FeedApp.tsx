import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { offstage } from '../../components/offstage';
import { colors, radius } from '../../components/theme';
import { useObservable } from '../../components/useObservable';
import Words from '../../components/Words';
import type { FeedScreen, SimulatedDevice } from '../simulatedDevice';
import VideoFeed from '../VideoFeed';
import Conversation from './Conversation';
import { PHONE_APPS } from './phoneApps';
import SystemPage from './SystemPage';

type Props = { device: SimulatedDevice };

const COMMENTS = ['Where is this?', 'I watched it five times.'];

export default function FeedApp({ device }: Props): ReactElement {
  const { app, feedScreen } = useObservable(device.state);
  const index = PHONE_APPS.findIndex(({ packageId }) => packageId === app);
  const show = (screen: FeedScreen): void => device.change({ feedScreen: screen, keyboard: false });
  const back = { backLabel: 'Back to the video', onBack: () => show('video') };
  return (
    <View style={styles.fill}>
      <View style={styles.fill} {...offstage(feedScreen !== 'video')}>
        <VideoFeed device={device} firstVideo={index} />
        <Words kind="heading" style={styles.name}>
          {PHONE_APPS[index]?.label}
        </Words>
        <View style={styles.rail}>
          <IconButton icon="person-circle" label="Profile" onPress={() => show('profile')} />
          <IconButton icon="chatbubble" label="Comments" onPress={() => show('comments')} />
        </View>
      </View>
      {feedScreen === 'comments' && (
        <Conversation device={device} title="Comments" opening={COMMENTS} {...back} />
      )}
      {feedScreen === 'profile' && (
        <SystemPage title="Profile" {...back}>
          <Words>Landscapes, one a day. No time counts here, and the cow stays away.</Words>
        </SystemPage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  name: {
    position: 'absolute',
    top: 12,
    left: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius,
    backgroundColor: colors.scrim,
  },
  rail: { position: 'absolute', right: 8, bottom: 12, borderRadius: 24, backgroundColor: colors.scrim },
});
