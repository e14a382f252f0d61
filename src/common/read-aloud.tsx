import { useEffect, useId } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startSpeech, stopSpeech } from '../store/speech-thunks';
import { IconButton } from '../ui/button';
import type { ColorToken } from '../ui/colors';

/** Speaks `text` on demand. Speech stops when `text` changes or the caller unmounts. */
export function useReadAloud(text: string) {
  const dispatch = useAppDispatch();
  const sourceId = useId();
  const isSpeaking = useAppSelector((state) => state.device.speechSourceId === sourceId);

  useEffect(() => () => dispatch(stopSpeech(sourceId)), [dispatch, sourceId, text]);

  const toggleSpeech = () => {
    if (isSpeaking) dispatch(stopSpeech());
    else void dispatch(startSpeech(sourceId, text));
  };
  return { isSpeaking, toggleSpeech };
}

interface ReadAloudButtonProps {
  /** Completes the label “Read … aloud”. */
  subject: string;
  text: string;
  /** Set on a coloured background, where the usual colour of the stop icon lacks contrast. */
  color?: ColorToken;
}

export function ReadAloudButton({ subject, text, color }: ReadAloudButtonProps) {
  const { isSpeaking, toggleSpeech } = useReadAloud(text);
  return (
    <IconButton
      icon={isSpeaking ? 'square' : 'volume-2'}
      label={isSpeaking ? 'Stop reading' : `Read ${subject} aloud`}
      color={color ?? (isSpeaking ? 'selected' : 'textPrimary')}
      onPress={toggleSpeech}
    />
  );
}
