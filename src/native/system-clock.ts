import { createInstant } from '../domain/calendar';
import type { Clock } from '../services/clock';

export const systemClock: Clock = {
  getNow: () => {
    const now = new Date();
    return createInstant(now.getTime(), -now.getTimezoneOffset());
  },
};
