import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import moo from '../../assets/sounds/moo.wav';

let player: AudioPlayer | undefined;

/** For a simulated device. Over other apps Kotlin plays the moo, since expo-audio pauses with the Activity. */
export function playMoo(): void {
  player ??= createAudioPlayer(moo);
  void player.seekTo(0).then(() => player?.play());
}
