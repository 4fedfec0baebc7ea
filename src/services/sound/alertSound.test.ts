import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { configureAudioMode, playAlertSound } from './alertSound';

it('configures audio to play in silent mode without stopping music', async () => {
  await configureAudioMode();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
});

it('rewinds before each play, because a finished player stays at its end', async () => {
  await playAlertSound();
  await playAlertSound();

  expect(createAudioPlayer().seekTo.mock.calls).toEqual([[0], [0]]);
});
