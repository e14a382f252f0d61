import { useState } from 'react';

import { useCountStoredProgressQuery } from '../../store/api';
import { resetAllProgress } from '../../store/backup-thunks';
import { useAppDispatch } from '../../store/hooks';
import { BottomSheet, SheetPrompt } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/list-row';

export function ResetProgress() {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const answerCount = useCountStoredProgressQuery().data?.answerCount;
  const answers = answerCount ? formatCount(answerCount, 'answer') : 'answers';
  const closeSheet = () => setIsOpen(false);
  const reset = () => {
    closeSheet();
    void dispatch(resetAllProgress());
  };
  return (
    <>
      <ListRow
        icon="trash-2"
        color="error"
        title="Reset progress"
        subtitle="Your progress is stored only on this phone."
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          onClose={closeSheet}
          actions={
            <>
              <Button variant="destructive" label="Reset progress" onPress={reset} />
              <Button variant="secondary" label="Keep my progress" onPress={closeSheet} />
            </>
          }
        >
          <SheetPrompt
            title="Reset all progress?"
            message={`This erases your ${answers}, streaks, badges, mistakes, bookmarks and flashcard progress. Your settings stay. It cannot be undone.`}
          />
        </BottomSheet>
      )}
    </>
  );
}
