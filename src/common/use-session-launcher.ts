import { useRef } from 'react';

import { useAppNavigation } from './routes';
import type { SessionRequest } from '../db/plan-session';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/session-thunks';
import type { AppThunk } from '../store/store';
import { showError, toastShown } from '../store/toast-slice';

/**
 * Returns functions that prepare a session and then open it; a call is ignored while another is
 * pending. With `replace`, the session takes the position of the current screen.
 */
export function useSessionLauncher(transition: 'push' | 'replace' = 'push') {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPending = useRef(false);

  const openSession = (
    prepare: AppThunk<Promise<string | null>>,
    route: 'Player' | 'Results' = 'Player',
  ) => {
    if (isPending.current || !navigation.isFocused()) return;
    isPending.current = true;
    void dispatch(prepare)
      .then((sessionId) => {
        if (sessionId) navigation[transition](route, { sessionId });
        else
          dispatch(toastShown({ kind: 'error', message: 'No questions are available for this.' }));
      })
      .catch(() => dispatch(showError('Couldn’t open the questions. Please try again.')))
      .finally(() => {
        isPending.current = false;
      });
  };
  const launchSession = (request: SessionRequest) => openSession(startSession(request));

  return { launchSession, openSession };
}
