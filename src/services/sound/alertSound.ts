import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import bellSound from '@/assets/sounds/bell.wav';

const listeners = new Set<() => void>();
let player: AudioPlayer | undefined;
let hasPlayed = false;

/** Browsers refuse to play sound until the user has interacted with the page. Phones have no such rule. */
function hasAutoplayPolicy(): boolean {
  return globalThis.navigator?.userActivation !== undefined;
}

/** True in a browser until a sound has played. Safari requires the first one to come from a tap. */
export function isSoundUnconfirmed(): boolean {
  return hasAutoplayPolicy() && !hasPlayed;
}

export function subscribeToSoundState(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Lets alerts and voice calls sound in iOS silent mode, and over the store's music without stopping it. */
export function configureAudioMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export async function playAlertSound(): Promise<void> {
  if (hasAutoplayPolicy() && !navigator.userActivation.hasBeenActive) {
    return;
  }
  // By default iOS deactivates the audio session after the sound, which would cut off a voice call.
  player ??= createAudioPlayer(bellSound, { keepAudioSessionActive: true });
  await player.seekTo(0);
  player.play();
  // A browser that refuses playback leaves the player paused.
  hasPlayed = !player.paused;
  listeners.forEach((listener) => listener());
}
