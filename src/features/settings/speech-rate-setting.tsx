import { useReadAloud } from '../../common/read-aloud';
import { SPEECH_RATE_RANGE } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings } from '../../store/settings-thunks';
import { announceMessage } from '../../ui/announce';
import { IconButton, LinkButton } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

const SAMPLE = 'This is how questions and passages will sound when they are read aloud.';

export function SpeechRateSetting() {
  const dispatch = useAppDispatch();
  const speechRate = useAppSelector(({ settings }) => settings.speechRate);
  const { isSpeaking, toggleSpeech } = useReadAloud(SAMPLE);
  const { minimum, maximum, step } = SPEECH_RATE_RANGE;
  const changeRate = (difference: number) => {
    const newRate = (speechRate + difference).toFixed(1);
    dispatch(changeSettings({ speechRate: Number(newRate) }));
    announceMessage(`${newRate} times normal speed`);
  };
  return (
    <Stack>
      <Row gap="sm">
        <Heading fill variant="titleSmall">
          Read-aloud speed
        </Heading>
        <LinkButton
          leadingIcon={isSpeaking ? 'square' : 'volume-2'}
          label={isSpeaking ? 'Stop' : 'Listen'}
          onPress={toggleSpeech}
        />
      </Row>
      <Row background="surfaceMuted" radius="full">
        <IconButton
          icon="minus"
          label="Slower"
          disabled={speechRate <= minimum}
          onPress={() => changeRate(-step)}
        />
        <Text fill variant="labelLarge" align="center">
          {speechRate.toFixed(1)}×
        </Text>
        <IconButton
          icon="plus"
          label="Faster"
          disabled={speechRate >= maximum}
          onPress={() => changeRate(step)}
        />
      </Row>
    </Stack>
  );
}
