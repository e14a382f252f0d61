import { useState } from 'react';

import { useSessionTitle } from '../../common/section-label';
import { useSessionLauncher } from '../../common/use-session-launcher';
import type { UnfinishedSession } from '../../db/sessions';
import { isTestMode } from '../../domain/session-modes';
import { useAppDispatch } from '../../store/hooks';
import { discardSession, resumeSession } from '../../store/session-thunks';
import { BottomSheet } from '../../ui/bottom-sheet';
import { IconButton, LinkButton } from '../../ui/button';
import { formatDate } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

export function describeProgress({ answeredCount, questionCount }: UnfinishedSession): string {
  return `${answeredCount} of ${questionCount} answered`;
}

function SessionRow({ session, onResume }: { session: UnfinishedSession; onResume: () => void }) {
  const dispatch = useAppDispatch();

  const { isLargeText } = useTheme();
  const { title } = useSessionTitle(session);
  return (
    <Row wrap gap="sm">
      <Stack accessible style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : 0 }}>
        <Text variant="labelLarge">{title}</Text>
        <Caption>
          {describeProgress(session)} · {formatDate(session.startedDate)}
        </Caption>
      </Stack>
      <LinkButton label="Resume" aria-label={`Resume ${title}`} onPress={onResume} />
      {/* Discarding a test loses its answers, so that is offered only with the test's own warning. */}
      {!isTestMode(session.mode) && (
        <IconButton
          icon="trash-2"
          color="textSecondary"
          size={20}
          label={`Discard ${title}`}
          onPress={() => void dispatch(discardSession(session.id))}
        />
      )}
    </Row>
  );
}

/** A Home row that lists every session that can be resumed. */
export function UnfinishedSessions({ sessions }: { sessions: UnfinishedSession[] }) {
  const { openSession } = useSessionLauncher();
  const [isOpen, setIsOpen] = useState(false);
  const resume = (sessionId: string) => {
    setIsOpen(false);
    openSession(resumeSession(sessionId));
  };
  return (
    <>
      <Divider />
      <ListRow
        icon="history"
        title="Unfinished"
        detail={`${sessions.length} to resume`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet onClose={() => setIsOpen(false)}>
          <Stack>
            <Heading>Unfinished</Heading>
            <Text color="textSecondary">Discarding a set keeps the answers that you gave.</Text>
          </Stack>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} onResume={() => resume(session.id)} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
