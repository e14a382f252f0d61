import { useEffect } from 'react';

import { useAppNavigation } from './routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { resolveMistake, setBookmark } from '../store/study-thunks';
import { toastDismissed, type Toast } from '../store/toast-slice';
import { flushWrites } from '../store/writes';
import { useAnnouncement } from '../ui/announce';
import { Appear } from '../ui/appear';
import { LinkButton } from '../ui/button';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icons';
import { Content, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/tokens';

const INFO_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;
const MESSAGE_ICONS = {
  info: 'circle-check',
  error: 'circle-alert',
  no_voice: 'volume-x',
} as const;

interface ToastContent {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

function ToastBar({ icon, message, action }: ToastContent) {
  useAnnouncement(message);
  return (
    <Appear motion="toast">
      <Row
        gap="md"
        background="surfaceEmphasis"
        radius="md"
        style={{ minHeight: 56, paddingHorizontal: SPACING.lg }}
      >
        <Icon name={icon} color="accent" />
        <Row fill paddingVertical="sm">
          <Text role="alert" color="onEmphasis">
            {message}
          </Text>
        </Row>
        {action && <LinkButton color="accent" label={action.label} onPress={action.onPress} />}
      </Row>
    </Appear>
  );
}

function TimedToast({ toast }: { toast: Toast }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  const createAction = (label: string, runAction: () => void) => ({
    label,
    onPress: () => {
      dispatch(toastDismissed());
      runAction();
    },
  });
  const getContent = (): ToastContent => {
    switch (toast.kind) {
      case 'mistake_removed':
        return {
          icon: 'trash-2',
          message: 'Removed from My Mistakes',
          action: createAction('Undo', () => dispatch(resolveMistake(toast.questionId, false))),
        };
      case 'bookmark_removed':
        return {
          icon: 'trash-2',
          message: 'Removed from Bookmarks',
          action: createAction('Undo', () =>
            dispatch(setBookmark(toast.questionId, toast.createdAt)),
          ),
        };
      case 'test_expired':
        return {
          icon: 'alarm-clock',
          message: 'Time ran out, so your test was submitted.',
          action: createAction('View', () =>
            navigation.push('Results', { sessionId: toast.sessionId }),
          ),
        };
      default:
        return { icon: MESSAGE_ICONS[toast.kind], message: toast.message };
    }
  };
  const content = getContent();
  const durationMs = content.action ? ACTION_DURATION_MS : INFO_DURATION_MS;

  useEffect(() => {
    const timeout = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, toast, durationMs]);

  return <ToastBar {...content} />;
}

export function ToastHost({ bottomInset }: { bottomInset: number }) {
  const dispatch = useAppDispatch();
  const { toast, hasUnsavedWrites } = useAppSelector((state) => state.toast);
  if (!toast && !hasUnsavedWrites) return null;
  return (
    <Content
      gap="sm"
      padding="sm"
      style={{ paddingHorizontal: SPACING.md, marginBottom: bottomInset }}
    >
      {toast && <TimedToast toast={toast} />}
      {hasUnsavedWrites && (
        <ToastBar
          icon="circle-alert"
          message="Couldn’t save your progress."
          action={{ label: 'Retry', onPress: () => void dispatch(flushWrites()) }}
        />
      )}
    </Content>
  );
}
