import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { checkClock, setForeground } from '../store/lifecycle-thunks';
import { selectHasRunningCountdown } from '../store/sessions-slice';

const COUNTDOWN_INTERVAL_MS = 200;
const IDLE_INTERVAL_MS = 5000;

/** Feeds the passing of time, and moves to and from the background, into the store. */
export function ClockWatcher() {
  const dispatch = useAppDispatch();
  const hasRunningCountdown = useAppSelector(selectHasRunningCountdown);
  const isForeground = useAppSelector(({ device }) => device.isForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      dispatch(setForeground(status === 'active')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isForeground) return;
    const interval = setInterval(
      () => dispatch(checkClock()),
      hasRunningCountdown ? COUNTDOWN_INTERVAL_MS : IDLE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [dispatch, hasRunningCountdown, isForeground]);

  return null;
}
