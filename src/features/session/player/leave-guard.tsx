import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Player } from './use-player';
import { useAppNavigation } from '../../../common/routes';
import { isTimedMode, type TimedMode } from '../../../domain/session-modes';
import { BottomSheet, SheetPrompt } from '../../../ui/bottom-sheet';
import { Button } from '../../../ui/button';

export const TIMED_MODE_NOUNS: Record<TimedMode, string> = {
  mock: 'test',
  exam: 'exam',
  challenge: 'challenge',
};

function LeaveConfirmation({
  player: { session, sendEvent },
  mode,
}: {
  player: Player;
  mode: TimedMode;
}) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isRunning = session.status === 'in_progress';
  usePreventRemove(isRunning, ({ data }) => setPendingAction(data.action));
  if (!pendingAction || !isRunning) return null;

  const noun = TIMED_MODE_NOUNS[mode];
  const closeSheet = () => setPendingAction(null);
  const leave = () => {
    closeSheet();
    navigation.dispatch(pendingAction);
  };
  const discard = () => {
    sendEvent({ type: 'discarded' });
    leave();
  };
  const message =
    mode === 'challenge'
      ? 'Your rounds are saved, but the clock keeps running on an unanswered round. Resume from Home.'
      : 'Your answers are saved, but the clock keeps running. Resume from Home before it reaches zero.';
  return (
    <BottomSheet
      onClose={closeSheet}
      actions={
        <>
          <Button label="Keep working" onPress={closeSheet} />
          <Button variant="secondary" label="Leave for now" onPress={leave} />
          <Button variant="destructiveText" label={`Discard this ${noun}`} onPress={discard} />
        </>
      }
    >
      <SheetPrompt title={`Leave the ${noun}?`} message={message} />
    </BottomSheet>
  );
}

/** Asks before a timed session is left. Another is saved as it is, or dropped if it is untouched. */
export function LeaveGuard({ player }: { player: Player }) {
  const navigation = useAppNavigation();
  const { session, sendEvent } = player;
  const { mode } = session;
  const isUntouched = session.items.every(
    ({ draft, struckOptions, attempt }) => draft === null && struckOptions.length === 0 && !attempt,
  );
  const isDisposable = mode === 'single' || (isUntouched && !isTimedMode(mode) && mode !== 'daily');

  useEffect(() => {
    if (!isDisposable) return;
    return navigation.addListener('beforeRemove', () => sendEvent({ type: 'discarded' }));
  }, [navigation, isDisposable, sendEvent]);

  return isTimedMode(mode) && <LeaveConfirmation player={player} mode={mode} />;
}
