import { useSessionTitle } from '../../common/section-label';
import { useSessionLauncher } from '../../common/use-session-launcher';
import type { PastSession } from '../../db/sessions';
import { getPercentage } from '../../domain/accuracy';
import { isTimedMode } from '../../domain/session-modes';
import { resumeSession } from '../../store/session-thunks';
import { Artwork, Tile } from '../../ui/artwork';
import { formatDate, formatDuration } from '../../ui/format';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Icon } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function PastSessionRow({ session }: { session: PastSession }) {
  const { isLargeText } = useTheme();
  const { openSession } = useSessionLauncher();
  const { id, mode, startedDate, score, questionCount, timeUsedMs } = session;
  const { title, section } = useSessionTitle(session);
  const detail = `${formatDate(startedDate)} · ${formatDuration(timeUsedMs)}`;
  const percentage = `${getPercentage(score, questionCount)}%`;
  const icon = isTimedMode(mode) ? (
    <Artwork name={`mode-${mode}`} width={36} />
  ) : (
    <Tile name={section ? GROUP_STYLES[section.group].artwork : 'group-mosaic'} size={36} />
  );
  return (
    <Touchable
      aria-label={`${title}, ${score} of ${questionCount}, ${percentage}, ${detail}`}
      onPress={() => openSession(resumeSession(id), 'Results')}
    >
      <Divider />
      <Row gap="md" paddingVertical="md">
        {!isLargeText && icon}
        <Stack fill>
          <Text variant="labelLarge">{title}</Text>
          <Caption>{detail}</Caption>
        </Stack>
        <Stack align="flex-end">
          <Text variant="button">{percentage}</Text>
          <Text variant="labelSmall" color="textSecondary">
            {score}/{questionCount}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </Row>
    </Touchable>
  );
}
