import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Routes } from '../common/routes';
import { useServices } from '../common/services-context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openDailySession } from '../store/session-thunks';
import { showError } from '../store/toast-slice';

/** Opens screens for events outside the screens: a reminder tap, or a test that has run out. */
export function NavigationTriggers({ navigation }: { navigation: NavigationContainerRef<Routes> }) {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const expiredTestId = useAppSelector(({ toast: { toast } }) =>
    toast?.kind === 'test_expired' ? toast.sessionId : null,
  );

  // On any screen other than Home, the learner keeps their position and gets the toast.
  useEffect(() => {
    if (expiredTestId && navigation.getCurrentRoute()?.name === 'Home') {
      navigation.dispatch(StackActions.push('Results', { sessionId: expiredTestId }));
    }
  }, [navigation, expiredTestId]);

  // The question opens above the current screen, so a running test stays below it.
  useEffect(() => {
    const openPlayer = (sessionId: string | null) => {
      const route = navigation.getCurrentRoute();
      const isOpen = route?.name === 'Player' && route.params.sessionId === sessionId;
      if (sessionId && !isOpen) navigation.dispatch(StackActions.push('Player', { sessionId }));
    };
    return reminders.subscribeToTaps((slot) => {
      dispatch(openDailySession(slot)).then(openPlayer, () =>
        dispatch(showError('Couldn’t open today’s question.')),
      );
    });
  }, [dispatch, navigation, reminders]);

  return null;
}
