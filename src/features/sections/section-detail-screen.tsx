import { useState } from 'react';

import { DifficultyBars } from './difficulty-bars';
import { PracticeSheet } from './practice-sheet';
import { QueryStatus } from '../../common/query-status';
import { ReadAloudButton } from '../../common/read-aloud';
import { useAppNavigation, type ScreenProps } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { useSection } from '../../common/section-label';
import { useSessionLauncher } from '../../common/use-session-launcher';
import { getAccuracy } from '../../domain/accuracy';
import type { WorkedExample } from '../../domain/content';
import { stripMarkup } from '../../domain/markup';
import {
  useGetSectionGuideQuery,
  useListDifficultyProgressQuery,
  useListSectionProgressQuery,
} from '../../store/api';
import { Artwork } from '../../ui/artwork';
import { Button, ButtonPair } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { DIFFICULTY_TITLES } from '../../ui/format';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Icon } from '../../ui/icon';
import { Content, Divider, Row, Stack } from '../../ui/layout';
import { Paragraphs } from '../../ui/paragraphs';
import { Caption, Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { ICON_BUTTON_INSET } from '../../ui/top-bar';
import { Touchable } from '../../ui/touchable';

const BANNER_SCROLL_OFFSET = 72;

function SectionBanner({ sectionId }: { sectionId: string }) {
  const { isLargeText, isNarrow } = useTheme();
  const { title, group } = useSection(sectionId);
  const { tile, onTile, artwork, title: groupTitle } = GROUP_STYLES[group];
  const progress = useListSectionProgressQuery().data?.find(({ id }) => id === sectionId);
  return (
    <Stack background={tile}>
      <Content style={{ paddingBottom: SPACING.lg }}>
        <Row align="flex-end" gap="xs">
          <Stack fill>
            <Text variant="labelSmall" color={onTile}>
              {groupTitle}
            </Text>
            <Heading variant="titleLarge" color={onTile}>
              {title}
            </Heading>
            <Text variant="caption" color={onTile}>
              {progress
                ? `${getAccuracy(progress)}% correct · ${progress.attemptedCount} of ${progress.questionCount} attempted`
                : ' '}
            </Text>
          </Stack>
          {!isLargeText && <Artwork name={artwork} width={isNarrow ? 76 : 104} />}
        </Row>
      </Content>
    </Stack>
  );
}

function ExampleRow({ example, exampleIndex }: { example: WorkedExample; exampleIndex: number }) {
  const navigation = useAppNavigation();
  const { sectionId, level, problem, prompt, steps } = example;
  const { group } = useSection(sectionId);
  const title = DIFFICULTY_TITLES[level];
  return (
    <Row style={{ marginRight: -ICON_BUTTON_INSET }}>
      <Touchable
        aria-label={`${title} worked example, ${steps.length} steps`}
        onPress={() => navigation.navigate('WorkedExample', { sectionId, exampleIndex })}
        style={{ flex: 1 }}
      >
        <Row gap="sm" paddingVertical="md">
          <Stack fill gap="xs">
            <Row gap="sm">
              <DifficultyBars difficulty={level} color={GROUP_STYLES[group].color} />
              <Text variant="labelSmall">{title}</Text>
              <Caption>{steps.length} steps</Caption>
            </Row>
            <Text variant="readingMedium" numberOfLines={1}>
              {stripMarkup(problem).replaceAll('\n', ' ')}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="textSecondary" size={20} />
        </Row>
      </Touchable>
      <ReadAloudButton subject={`${level} example`} text={`${problem}\n${prompt}`} />
    </Row>
  );
}

export function SectionDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'SectionDetail'>) {
  const { sectionId, opensPractice = false } = params;
  const { title, group } = useSection(sectionId);
  const { tile, onTile } = GROUP_STYLES[group];
  const [isBannerHidden, setIsBannerHidden] = useState(false);
  const { launchSession } = useSessionLauncher();
  const [isSheetOpen, setIsSheetOpen] = useState(opensPractice);
  const guideQuery = useGetSectionGuideQuery(sectionId);
  const progressQuery = useListDifficultyProgressQuery(sectionId);
  const guide = progressQuery.isError ? undefined : guideQuery.data;

  return (
    <Screen
      top={{ background: tile, text: onTile }}
      header={
        <BackBar color={onTile} title={isBannerHidden ? title : undefined} titleVariant="button" />
      }
      onScrollOffset={(offset) => setIsBannerHidden(offset > BANNER_SCROLL_OFFSET)}
      footer={
        <Footer>
          <ButtonPair>
            <Button
              variant="secondary"
              label="Quiz"
              onPress={() => navigation.navigate('QuizSetup', { sectionId })}
            />
            <Button label="Practice" onPress={() => setIsSheetOpen(true)} />
          </ButtonPair>
        </Footer>
      }
    >
      <SectionBanner sectionId={sectionId} />
      {guide ? (
        <Content paddingVertical="sm">
          <Row style={{ marginRight: -ICON_BUTTON_INSET }}>
            <Heading fill>Strategy</Heading>
            <ReadAloudButton subject="strategy" text={guide.strategyNote} />
          </Row>
          <Paragraphs text={guide.strategyNote} />
          <Stack style={{ paddingTop: SPACING.xxl, paddingBottom: SPACING.sm }}>
            <Heading>Worked examples</Heading>
          </Stack>
          {guide.workedExamples.map((example, index) => (
            <Stack key={example.id}>
              <Divider />
              <ExampleRow example={example} exampleIndex={index} />
            </Stack>
          ))}
        </Content>
      ) : (
        <QueryStatus queries={[guideQuery, progressQuery]} />
      )}
      {isSheetOpen && progressQuery.data && (
        <PracticeSheet
          sectionId={sectionId}
          progress={progressQuery.data}
          onClose={() => setIsSheetOpen(false)}
          onStart={(difficulty) => {
            setIsSheetOpen(false);
            launchSession({ kind: 'practice', sectionId, difficulty });
          }}
        />
      )}
    </Screen>
  );
}
