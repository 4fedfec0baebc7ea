import { useEffect, useRef } from 'react';
import type { OrderStatus } from '@/common/api/memberApi.generated';

const NOTE_FREQUENCIES_HZ = [784, 988, 1319];
const NOTE_INTERVAL_SECONDS = 0.16;
const NOTE_DURATION_SECONDS = 0.9;
const VIBRATION_PATTERN_MS = [200, 100, 200];

let audioContext: AudioContext | undefined;

/** Call this from a user gesture: browsers start an AudioContext only then. */
export function enableChime(): void {
  audioContext ??= new AudioContext();
  void audioContext.resume();
}

function playChime(context: AudioContext): void {
  for (const [noteIndex, frequency] of NOTE_FREQUENCIES_HZ.entries()) {
    const startTime = context.currentTime + noteIndex * NOTE_INTERVAL_SECONDS;
    const endTime = startTime + NOTE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(context, { frequency });
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(0.3, startTime).exponentialRampToValueAtTime(0.001, endTime);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  }
  if ('vibrate' in navigator) {
    navigator.vibrate(VIBRATION_PATTERN_MS);
  }
}

/** Chimes when `status` changes to ready. An order that is already ready on the first render is silent. */
export function useReadyChime(status: OrderStatus): void {
  const previousStatus = useRef(status);

  useEffect(() => {
    addEventListener('click', enableChime);
    return () => removeEventListener('click', enableChime);
  }, []);

  useEffect(() => {
    if (audioContext && status === 'ready' && previousStatus.current !== 'ready') {
      playChime(audioContext);
    }
    previousStatus.current = status;
  }, [status]);
}
