import * as Speech from 'expo-speech';

import { splitIntoChunks } from '../domain/speech';
import type { Speaker } from '../services/speaker';

/** Android drops text of 4,000 characters or more without reporting an error. */
const MAX_CHUNK_LENGTH = 3000;
const VOICE_RETRY_DELAY_MS = 600;

async function hasVoices(): Promise<boolean> {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices.length > 0;
}

/** The first voice list can be empty or rejected while the speech engine starts. */
async function waitForVoices(): Promise<boolean> {
  if (await hasVoices()) return true;
  await new Promise((resolve) => setTimeout(resolve, VOICE_RETRY_DELAY_MS));
  return hasVoices();
}

function speakChunk(chunk: string, rate: number): Promise<'done' | 'stopped' | 'failed'> {
  return new Promise((resolve) =>
    Speech.speak(chunk, {
      language: 'en',
      rate,
      // In the app's own audio session, the iOS silent switch would mute the voice.
      useApplicationAudioSession: false,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    }),
  );
}

export function createDeviceSpeaker(): Speaker {
  let currentRequestId = 0;
  return {
    speak: async (text, rate) => {
      const requestId = ++currentRequestId;
      await Speech.stop();
      if (!(await waitForVoices())) return 'unavailable';
      for (const chunk of splitIntoChunks(text, MAX_CHUNK_LENGTH)) {
        if (requestId !== currentRequestId) break;
        const result = await speakChunk(chunk, rate);
        if (result === 'failed') return 'unavailable';
        if (result === 'stopped') break;
      }
      return 'ended';
    },
    stop: () => {
      currentRequestId += 1;
      void Speech.stop();
    },
  };
}
