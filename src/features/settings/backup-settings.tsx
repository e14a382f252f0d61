import { useState } from 'react';

import { ProblemSheet, RestoreSheet } from './restore-sheet';
import { exportBackup, pickBackup, type PickedBackup } from '../../store/backup-thunks';
import { useAppDispatch } from '../../store/hooks';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';

export function BackupSettings() {
  const dispatch = useAppDispatch();
  const [activity, setActivity] = useState<'exporting' | 'reading' | null>(null);
  const [picked, setPicked] = useState<PickedBackup | null>(null);
  const closeSheet = () => setPicked(null);

  const runActivity = (name: 'exporting' | 'reading', run: () => Promise<void>) => {
    if (activity) return;
    setActivity(name);
    void run().finally(() => setActivity(null));
  };
  return (
    <Stack>
      <Heading variant="titleSmall">Backup</Heading>
      <ListRow
        icon="upload"
        title="Back up progress"
        subtitle={
          activity === 'exporting'
            ? 'Preparing the file…'
            : 'Save one file somewhere off this phone.'
        }
        onPress={() => runActivity('exporting', () => dispatch(exportBackup()))}
      />
      <Divider />
      <ListRow
        icon="download"
        title="Restore from a backup"
        subtitle={
          activity === 'reading'
            ? 'Checking the file…'
            : 'You see what it holds before anything changes.'
        }
        onPress={() => runActivity('reading', () => dispatch(pickBackup()).then(setPicked))}
      />
      {picked &&
        ('backup' in picked ? (
          <RestoreSheet {...picked} onClose={closeSheet} />
        ) : (
          <ProblemSheet problem={picked.problem} onClose={closeSheet} />
        ))}
    </Stack>
  );
}
