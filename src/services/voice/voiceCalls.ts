import { speak } from 'expo-speech';
import { formatOrderNumber } from '@/common/formatters';

export function getCallSentence(orderNumber: number): string {
  return `Number ${formatOrderNumber(orderNumber)}, your order is ready`;
}

export function enqueueVoiceCall(orderNumber: number, repeatCount: number): void {
  for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex += 1) {
    speak(getCallSentence(orderNumber), { language: 'en' });
  }
}
