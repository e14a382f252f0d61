import { useState, type ReactNode } from 'react';

import { FailureReason, FeedbackCard, Reason } from './feedback-card';
import { separateLetters } from './question-speech';
import type { Answer } from '../../../domain/answer';
import { getItemAt } from '../../../domain/collections';
import {
  getOptionLetter,
  type OptionNote,
  type SingleQuestion,
  type TwoBlankQuestion,
} from '../../../domain/content';
import { LinkButton } from '../../../ui/button';
import { Card, Stack } from '../../../ui/layout';
import { RichText } from '../../../ui/rich-text';
import { Text } from '../../../ui/text';

interface JudgedOption {
  label: string;
  text: string;
  /** Null for the key. */
  note: OptionNote | null;
  isChosen: boolean;
}

/** Returns the options of each choice that the question asks for. */
function judgeOptions(question: SingleQuestion | TwoBlankQuestion, answer: Answer | null) {
  const chosenOptions = [answer].flat();
  const [optionGroups, noteGroups] =
    question.type === 'single'
      ? [[question.options], [question.optionNotes]]
      : [question.blankOptions, question.blankNotes];
  return optionGroups.map((options, groupIndex) =>
    options.map((text, optionIndex): JudgedOption => ({
      label: question.type === 'single' ? getOptionLetter(optionIndex) : `Blank ${groupIndex + 1}`,
      text: separateLetters(text),
      note: getItemAt(noteGroups, groupIndex)[optionIndex] ?? null,
      isChosen: chosenOptions[groupIndex] === optionIndex,
    })),
  );
}

/** The wrong choice, if there is one, and then the key with `children` inside its card. */
function ChoiceCards({ options, children }: { options: JudgedOption[]; children: ReactNode }) {
  const chosen = options.find(({ isChosen }) => isChosen);
  const key = options.find(({ note }) => note === null);
  return (
    <>
      {chosen?.note && (
        <FeedbackCard
          outcome="wrong"
          label={`${chosen.label} · Your answer`}
          optionText={chosen.text}
        >
          <FailureReason note={chosen.note} />
        </FeedbackCard>
      )}
      {key && (
        <FeedbackCard
          outcome="correct"
          label={`${key.label} · ${key.isChosen ? 'Your answer is correct' : 'Correct answer'}`}
          optionText={key.text}
        >
          {children}
        </FeedbackCard>
      )}
    </>
  );
}

function OtherOptions({ options }: { options: JudgedOption[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkButton
        label={`${isOpen ? 'Hide' : 'Show'} the other ${options.length} options`}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        options.map(({ label, text, note }) => (
          <Card key={label + text} radius="md" padding="md" gap="md">
            <Stack gap="xs">
              <Text variant="labelSmall" color="textSecondary">
                {label}
              </Text>
              <RichText variant="readingMedium" text={text} />
            </Stack>
            {note && <FailureReason note={note} />}
          </Card>
        ))}
    </>
  );
}

interface ChoiceFeedbackProps {
  question: SingleQuestion | TwoBlankQuestion;
  answer: Answer | null;
}

export function ChoiceFeedback({ question, answer }: ChoiceFeedbackProps) {
  const optionGroups = judgeOptions(question, answer);
  const chosenRationale = optionGroups.flat().find(({ isChosen }) => isChosen)?.note?.rationale;
  const statements = question.type === 'single' ? question.statements : [];
  const reasons = (
    <>
      <Reason title="Why it works" text={question.explanation} />
      {statements.map(
        ({ label, verdict, rationale }) =>
          // The card of a wrong choice already gives the rationale of each misjudged claim.
          rationale &&
          !chosenRationale?.includes(rationale) && (
            <Reason key={label} title={`${label} · ${verdict}`} text={rationale} />
          ),
      )}
    </>
  );
  return (
    <Stack gap="sm">
      {optionGroups.map((options, groupIndex) => (
        <ChoiceCards key={groupIndex} options={options}>
          {groupIndex === optionGroups.length - 1 ? reasons : null}
        </ChoiceCards>
      ))}
      <OtherOptions
        options={optionGroups.flat().filter(({ note, isChosen }) => note && !isChosen)}
      />
    </Stack>
  );
}
