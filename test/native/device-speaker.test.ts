import * as Speech from 'expo-speech';

import { createDeviceSpeaker } from '../../src/native/device-speaker';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

const VOICES = [{ identifier: 'en-IN', language: 'en-IN' }];
const LONG_PASSAGE = 'The stepwell kept its water through the long dry season. '.repeat(92).trim();

const getLastOptions = () => Speech.speak.mock.lastCall[1];
const listChunks = () => Speech.speak.mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.resetAllMocks();
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
});

test('stops queued speech, then speaks in English at the given rate', async () => {
  void createDeviceSpeaker().speak('Hello.', 1.2);
  await jest.runAllTimersAsync();
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
  expect(getLastOptions()).toMatchObject({ language: 'en', rate: 1.2 });
});

test('reads a 5,200-character passage in whole sentences under the Android limit', async () => {
  Speech.speak.mockImplementation((_, { onDone }) => onDone());
  expect(await createDeviceSpeaker().speak(LONG_PASSAGE, 1)).toBe('ended');
  expect(LONG_PASSAGE.length).toBeGreaterThan(5200);
  expect(listChunks().join(' ')).toBe(LONG_PASSAGE);
  expect(listChunks().every((chunk) => chunk.length < 4000 && chunk.endsWith('season.'))).toBe(
    true,
  );
});

test('is silent after a stop part-way, even if the engine reports the chunk as done', async () => {
  const speaker = createDeviceSpeaker();
  const speech = speaker.speak(LONG_PASSAGE, 1);
  await jest.runAllTimersAsync();

  speaker.stop();
  getLastOptions().onDone();

  await speech;
  expect(listChunks()).toHaveLength(1);
});

test('asks again when the first voice list is rejected', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('engine not ready'));
  void createDeviceSpeaker().speak('Hello.', 1);
  await jest.runAllTimersAsync();
  expect(listChunks()).toEqual(['Hello.']);
});

test('reports a device without voices', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  const speech = createDeviceSpeaker().speak('Hello.', 1);
  await jest.runAllTimersAsync();
  expect(await speech).toBe('unavailable');
});

test('reports an engine error', async () => {
  Speech.speak.mockImplementation((_, { onError }) => onError(new Error('synthesis failed')));
  expect(await createDeviceSpeaker().speak('Hello.', 1)).toBe('unavailable');
});
