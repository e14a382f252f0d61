import { ReadAloudButton } from '../../../common/read-aloud';
import { IconButton } from '../../../ui/button';
import type { IconName } from '../../../ui/icons';
import { Content, Row, Stack } from '../../../ui/layout';
import { Caption, Heading } from '../../../ui/text';
import { LimitedFontScale } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { ICON_BUTTON_INSET } from '../../../ui/top-bar';

interface PassageHeaderProps {
  title: string;
  caption: string;
  /** The part of the passage that is visible. */
  spokenText: string | null;
  toggleIcon: IconName;
  isOpen: boolean;
  onToggle: () => void;
}

export function PassageHeader(props: PassageHeaderProps) {
  const { title, caption, spokenText, toggleIcon, isOpen, onToggle } = props;
  return (
    <Content paddingVertical="sm" style={{ paddingRight: SPACING.xl - ICON_BUTTON_INSET }}>
      <LimitedFontScale>
        <Row>
          <Stack fill>
            <Heading variant="titleSmall">{title}</Heading>
            <Caption>{caption}</Caption>
          </Stack>
          {spokenText && <ReadAloudButton subject="passage" text={`${title}.\n${spokenText}`} />}
          <IconButton
            icon={toggleIcon}
            label={isOpen ? 'Collapse passage' : 'Show whole passage'}
            aria-expanded={isOpen}
            onPress={onToggle}
          />
        </Row>
      </LimitedFontScale>
    </Content>
  );
}
