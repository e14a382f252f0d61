import { QueryStatus } from '../../common/query-status';
import { useAppNavigation } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { findWeakestSection, getAccuracy, type SectionProgress } from '../../domain/accuracy';
import { groupBy, sumBy } from '../../domain/collections';
import type { SectionGroup } from '../../domain/content';
import { useListSectionProgressQuery } from '../../store/api';
import { Tile } from '../../ui/artwork';
import { IconButton, LinkButton } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Icon } from '../../ui/icon';
import { Content, Divider, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Tag } from '../../ui/tag';
import { Caption, Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { TopBarInset } from '../../ui/top-bar';
import { Touchable } from '../../ui/touchable';

function SectionRow({ section, isWeakest }: { section: SectionProgress; isWeakest: boolean }) {
  const navigation = useAppNavigation();
  const { id, title, group, attemptedCount, questionCount } = section;
  const { usesStackedLayout } = useTheme();
  const accuracy = getAccuracy(section);
  const attempted = `${attemptedCount} of ${questionCount} attempted`;
  return (
    <Touchable
      aria-label={`${title}, ${accuracy}% correct, ${attempted}${isWeakest ? ', weakest' : ''}`}
      onPress={() => navigation.navigate('SectionDetail', { sectionId: id })}
      style={{ minHeight: 60 }}
    >
      <Row gap="sm" paddingVertical="sm">
        <Stack fill>
          <Row wrap gap="sm">
            <Text variant="labelLarge">{title}</Text>
            {isWeakest && <Tag variant="highlight" label="Weakest" />}
          </Row>
          <Caption>{usesStackedLayout ? `${accuracy}% correct · ${attempted}` : attempted}</Caption>
        </Stack>
        <Stack gap="xs" style={{ minWidth: 56, display: usesStackedLayout ? 'none' : 'flex' }}>
          <Text
            variant="labelMedium"
            align="right"
            color={attemptedCount > 0 ? 'textPrimary' : 'textSecondary'}
          >
            {accuracy}%
          </Text>
          <ProgressBar share={accuracy / 100} color={GROUP_STYLES[group].color} />
        </Stack>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </Row>
    </Touchable>
  );
}

function GroupHeading({ group, sections }: { group: SectionGroup; sections: SectionProgress[] }) {
  const { title, artwork } = GROUP_STYLES[group];
  const questionCount = sumBy(sections, (section) => section.questionCount);
  return (
    <Row gap="md" paddingVertical="md">
      <Tile name={artwork} size={56} />
      <Stack fill>
        <Heading>{title}</Heading>
        <Caption>
          {formatCount(sections.length, 'section')} · {formatCount(questionCount, 'question')}
        </Caption>
      </Stack>
    </Row>
  );
}

export function SectionListScreen() {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const query = useListSectionProgressQuery();
  const sections = query.data;
  const weakestSection = sections && findWeakestSection(sections);
  const quizAction = { label: 'Mixed quiz', onPress: () => navigation.navigate('QuizSetup') };
  const action = isLargeText ? (
    <IconButton icon="shuffle" color="selected" {...quizAction} />
  ) : (
    <TopBarInset>
      <LinkButton leadingIcon="shuffle" {...quizAction} />
    </TopBarInset>
  );

  return (
    <Screen header={<BackBar title="Sections" actions={action} />}>
      {sections ? (
        <Content gap="lg">
          {[...groupBy(sections, ({ group }) => group)].map(([group, groupSections]) => (
            <Stack key={group}>
              <GroupHeading group={group} sections={groupSections} />
              {groupSections.map((section) => (
                <Stack key={section.id}>
                  <Divider />
                  <SectionRow section={section} isWeakest={section === weakestSection} />
                </Stack>
              ))}
            </Stack>
          ))}
        </Content>
      ) : (
        <QueryStatus queries={[query]} />
      )}
    </Screen>
  );
}
