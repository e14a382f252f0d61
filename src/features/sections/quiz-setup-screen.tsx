import { useState } from 'react';

import { SectionPicker } from './section-picker';
import { QueryStatus } from '../../common/query-status';
import type { ScreenProps } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { useSessionLauncher } from '../../common/use-session-launcher';
import { QUIZ_QUESTION_COUNTS } from '../../domain/session-modes';
import { useListSectionProgressQuery } from '../../store/api';
import { Button } from '../../ui/button';
import { SegmentedControl } from '../../ui/choice';
import { Footer } from '../../ui/footer';
import { Content, Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

const COUNT_OPTIONS = QUIZ_QUESTION_COUNTS.map((value) => ({ value, label: `${value} questions` }));

export function QuizSetupScreen({ route: { params } }: ScreenProps<'QuizSetup'>) {
  const { launchSession } = useSessionLauncher('replace');
  const [sectionId, setSectionId] = useState(params?.sectionId);
  const [questionCount, setQuestionCount] = useState<number>(QUIZ_QUESTION_COUNTS[0]);
  const query = useListSectionProgressQuery();

  return (
    <Screen
      header={<BackBar title="Quiz" />}
      footer={
        <Footer>
          <Stack gap="xs">
            <Text variant="labelMedium" color="textSecondary">
              How many?
            </Text>
            <SegmentedControl<number>
              label="Number of questions"
              options={COUNT_OPTIONS}
              value={questionCount}
              onChange={setQuestionCount}
            />
          </Stack>
          <Button
            label="Start quiz"
            onPress={() => launchSession({ kind: 'quiz', sectionId, questionCount })}
          />
        </Footer>
      }
    >
      {query.data ? (
        <Content>
          <SectionPicker sections={query.data} sectionId={sectionId} onChange={setSectionId} />
          <Divider />
          <ListRow
            icon="sparkles"
            title="Smart practice"
            subtitle="Let the app choose for you"
            value="Start"
            onPress={() => launchSession({ kind: 'smart' })}
          />
        </Content>
      ) : (
        <QueryStatus queries={[query]} />
      )}
    </Screen>
  );
}
