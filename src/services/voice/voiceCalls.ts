import { getLocales } from 'expo-localization';
import { speak, stop } from 'expo-speech';
import { formatOrderNumber } from '@/common/formatters';
import { CALL_SENTENCES, DEFAULT_LANGUAGE, DEFAULT_SENTENCE } from './callSentences';

const MAX_REPEAT_COUNT = 3;
// An interrupted speech engine may never report the end of an utterance.
const UTTERANCE_TIMEOUT_MS = 12_000;

let queuedOrderNumbers: number[] = [];
let isSpeaking = false;

function getVoice(): { language: string; sentence: string } {
  const [{ languageCode, languageTag }] = getLocales();
  const sentence = CALL_SENTENCES[languageCode ?? ''];
  // Android replaces a tag that has a region with the device's own voice, so the fallback is a bare language code.
  return sentence ? { language: languageTag, sentence } : { language: DEFAULT_LANGUAGE, sentence: DEFAULT_SENTENCE };
}

export function getCallSentence(orderNumber: number): string {
  return getVoice().sentence.replace('{number}', formatOrderNumber(orderNumber));
}

function speakNextCall(): void {
  const orderNumber = queuedOrderNumbers.shift();
  isSpeaking = orderNumber !== undefined;
  if (orderNumber === undefined) {
    return;
  }
  let isFinished = false;
  const timeout = setTimeout(() => stop().finally(finishCall), UTTERANCE_TIMEOUT_MS);

  function finishCall(): void {
    if (!isFinished) {
      isFinished = true;
      clearTimeout(timeout);
      speakNextCall();
    }
  }

  const { language, sentence } = getVoice();
  // Speech engines disagree on how to read "020". Separate digits sound the same in all of them.
  const digits = [...formatOrderNumber(orderNumber)].join(' ');
  speak(sentence.replace('{number}', digits), {
    language,
    onDone: finishCall,
    onStopped: finishCall,
    onError: finishCall,
  });
}

/** Speaks after all earlier calls. Calling a number again replaces its repeats that have not started. */
export function enqueueVoiceCall(orderNumber: number, repeatCount: number): void {
  queuedOrderNumbers = [
    ...queuedOrderNumbers.filter((queuedNumber) => queuedNumber !== orderNumber),
    ...Array.from({ length: Math.min(repeatCount, MAX_REPEAT_COUNT) }, () => orderNumber),
  ];
  if (!isSpeaking) {
    speakNextCall();
  }
}
