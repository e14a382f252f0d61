export interface Speaker {
  /** Replaces any current speech. Resolves when this speech has finished or has been stopped. */
  speak: (text: string, rate: number) => Promise<'ended' | 'unavailable'>;
  stop: () => void;
}
