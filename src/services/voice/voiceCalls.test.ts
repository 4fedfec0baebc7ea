import { getLocales } from 'expo-localization';
import { speak } from 'expo-speech';
import { CALL_SENTENCES } from './callSentences';
import { enqueueVoiceCall } from './voiceCalls';

function getSpokenNumbers() {
  return speak.mock.calls.map(([text]) => text.replace(/\D/g, ''));
}

beforeEach(() => {
  jest.useFakeTimers();
  speak.mockImplementation((_text, { onDone }) => setTimeout(onDone, 2000));
});

afterEach(() => jest.runAllTimersAsync());

it('reads the number digit by digit', () => {
  enqueueVoiceCall(20, 1);

  expect(speak.mock.lastCall[0]).toBe('Number 0 2 0, your order is ready');
});

it('starts no call while another is being spoken', () => {
  enqueueVoiceCall(1, 1);
  enqueueVoiceCall(2, 1);

  expect(getSpokenNumbers()).toEqual(['001']);
});

it('finishes the repeats of one call before the next call', async () => {
  enqueueVoiceCall(1, 2);
  enqueueVoiceCall(2, 1);

  await jest.runAllTimersAsync();

  expect(getSpokenNumbers()).toEqual(['001', '001', '002']);
});

it('repeats at most 3 times', async () => {
  enqueueVoiceCall(1, 5);

  await jest.runAllTimersAsync();

  expect(getSpokenNumbers()).toEqual(['001', '001', '001']);
});

it('continues after an utterance that never reports its end', async () => {
  speak.mockImplementationOnce(() => {});
  enqueueVoiceCall(1, 1);
  enqueueVoiceCall(2, 1);

  await jest.runAllTimersAsync();

  expect(getSpokenNumbers()).toEqual(['001', '002']);
});

it('speaks a device language that the app has no translation for', () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'de', languageTag: 'de-AT' }]);

  enqueueVoiceCall(7, 1);

  expect(speak.mock.lastCall).toMatchObject(['Nummer 0 0 7, Ihre Bestellung ist fertig', { language: 'de-AT' }]);
});

it('speaks English in an English voice for a device language without a sentence', () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'fi', languageTag: 'fi-FI' }]);

  enqueueVoiceCall(7, 1);

  expect(speak.mock.lastCall).toMatchObject(['Number 0 0 7, your order is ready', { language: 'en' }]);
});

it('has a sentence with the number in 18 languages', () => {
  expect(Object.values(CALL_SENTENCES).filter((sentence) => sentence.includes('{number}'))).toHaveLength(18);
});
