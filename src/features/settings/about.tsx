import { useState } from 'react';

import { useServices } from '../../common/services-context';
import { BottomSheet, SheetPrompt } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading, Text } from '../../ui/text';

const TOPICS = [
  {
    title: 'How the questions were made',
    text: 'Every question was written for this app by an AI model. A separate run of the model then solved it without seeing the answer, and checked the explanation. No person has edited the questions. Any question that was disputed was rewritten and checked again. Difficulty is labelled by a model too, so treat it as a guide. Most studies and organisations in the questions are invented.',
  },
  {
    title: 'Your privacy',
    text: 'The app has no account and uses no network. It shares your progress only when you choose to share a score or a backup.',
  },
];

export function About() {
  const version = `Version ${useServices().device.appVersion}`;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow icon="info" title="About" detail={version} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet onClose={closeSheet} actions={<Button label="Done" onPress={closeSheet} />}>
          <SheetPrompt title="Verbal Reasoning Practice" message={version} />
          {TOPICS.map(({ title, text }) => (
            <Stack key={title} gap="xs">
              <Heading variant="titleSmall">{title}</Heading>
              <Text>{text}</Text>
            </Stack>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
