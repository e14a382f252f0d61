import { useState } from 'react';

import type { ProgressCounts } from '../../db/backup';
import { BACKUP_SIZE_LIMIT_MB } from '../../domain/backup-limit';
import { useCountStoredProgressQuery } from '../../store/api';
import { applyBackup, type PickedBackup, type ValidBackup } from '../../store/backup-thunks';
import { useAppDispatch } from '../../store/hooks';
import { BottomSheet, SheetPrompt } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { formatDate, formatNumber } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { LimitedFontScale } from '../../ui/theme';

type Problem = Extract<PickedBackup, { problem: unknown }>['problem'];

const PROBLEM_MESSAGES: Record<Problem['cause'], string> = {
  empty: 'The file is empty. Copy or download the backup again.',
  truncated: 'The backup is cut short or damaged. Copy or download it again.',
  foreign:
    'This is not a backup from Verbal Reasoning Practice. Look for a file named “verbal-reasoning-backup”.',
  newer: 'The backup was made by a newer version of the app. Update the app, then try again.',
  too_large: `The file is larger than ${BACKUP_SIZE_LIMIT_MB} MB, the limit for a backup.`,
  invalid: 'The backup holds a record that is not valid.',
  unreadable: 'The file could not be read. Save it to your phone, then try again.',
};

const COUNT_TITLES: [keyof ProgressCounts, string][] = [
  ['answerCount', 'Answers'],
  ['bookmarkCount', 'Bookmarks'],
  ['cardCount', 'Flashcards'],
  ['badgeCount', 'Badges'],
];

export function ProblemSheet({ problem, onClose }: { problem: Problem; onClose: () => void }) {
  const location = problem.cause === 'invalid' ? ` (${problem.fieldPath})` : '';
  return (
    <BottomSheet onClose={onClose} actions={<Button label="OK" onPress={onClose} />}>
      <SheetPrompt
        title="Can’t restore this file"
        message={`${PROBLEM_MESSAGES[problem.cause]}${location} Nothing on this phone was changed.`}
      />
    </BottomSheet>
  );
}

function Comparison({ backupCounts }: { backupCounts: ProgressCounts }) {
  const storedCounts = useCountStoredProgressQuery().data;
  return (
    <Stack gap="sm">
      <Row aria-hidden gap="sm">
        <Stack fill />
        {['This phone', 'Backup'].map((title) => (
          <Text key={title} fill variant="labelSmall" align="right" color="textSecondary">
            {title}
          </Text>
        ))}
      </Row>
      {COUNT_TITLES.map(([key, title]) => {
        const storedCount = storedCounts ? formatNumber(storedCounts[key]) : '–';
        const backupCount = formatNumber(backupCounts[key]);
        return (
          <Stack
            key={key}
            gap="sm"
            accessible
            aria-label={`${title}: ${storedCount} on this phone, ${backupCount} in the backup`}
          >
            <Divider />
            <Row gap="sm">
              <Text fill variant="labelMedium">
                {title}
              </Text>
              <Text fill align="right" color="textSecondary">
                {storedCount}
              </Text>
              <Text fill variant="labelLarge" align="right">
                {backupCount}
              </Text>
            </Row>
          </Stack>
        );
      })}
    </Stack>
  );
}

export function RestoreSheet({ backup, counts, onClose }: ValidBackup & { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [percentage, setPercentage] = useState<number | null>(null);
  const restore = () => {
    setPercentage(0);
    void dispatch(applyBackup(backup, (share) => setPercentage(Math.floor(share * 100)))).then(
      onClose,
    );
  };

  if (percentage !== null) {
    return (
      <BottomSheet onClose={() => undefined}>
        <SheetPrompt
          title="Restoring…"
          message="Keep the app open. If it closes, your present progress stays as it is."
        />
        <Stack
          accessible
          role="progressbar"
          aria-label={`${percentage}% restored`}
          gap="sm"
          paddingVertical="md"
        >
          <ProgressBar share={percentage / 100} height={8} />
          <Text variant="labelMedium">{percentage}%</Text>
        </Stack>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      onClose={onClose}
      actions={
        <>
          <Button variant="destructive" label="Replace my progress" onPress={restore} />
          <Button variant="secondary" label="Keep my progress" onPress={onClose} />
        </>
      }
    >
      <SheetPrompt
        title="Restore this backup?"
        message={`It was made on ${formatDate(backup.exportedOn, 'full')}, and replaces all progress on this phone. Your settings stay.`}
      />
      <LimitedFontScale>
        <Comparison backupCounts={counts} />
      </LimitedFontScale>
    </BottomSheet>
  );
}
