import type { Instant } from '../domain/calendar';

export interface Clock {
  getNow: () => Instant;
}
