import type { Speaker } from '../../src/services/speaker';

/** Records what would be said. Speech lasts until it is stopped or replaced. */
export class FakeSpeaker implements Speaker {
  hasVoice = true;
  readonly utterances: { text: string; rate: number }[] = [];
  private endSpeech: (() => void) | null = null;

  get isSpeaking(): boolean {
    return this.endSpeech !== null;
  }

  speak = (text: string, rate: number): Promise<'ended' | 'unavailable'> => {
    this.stop();
    if (!this.hasVoice) return Promise.resolve('unavailable');
    this.utterances.push({ text, rate });
    return new Promise((resolve) => {
      this.endSpeech = () => resolve('ended');
    });
  };

  stop = (): void => {
    this.endSpeech?.();
    this.endSpeech = null;
  };
}
