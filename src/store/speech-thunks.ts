import { speechSourceChanged } from './device-slice';
import type { AppThunk } from './store';
import { toastShown } from './toast-slice';
import { toSpokenText } from '../domain/speech';

export function startSpeech(sourceId: string, text: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(speechSourceChanged(sourceId));
    const result = await services.speaker.speak(toSpokenText(text), getState().settings.speechRate);
    if (getState().device.speechSourceId !== sourceId) return;
    dispatch(speechSourceChanged(null));
    if (result === 'unavailable') {
      dispatch(
        toastShown({ kind: 'no_voice', message: 'Read-aloud not available on this device' }),
      );
    }
  };
}

/** Stops the current speech; with `sourceId`, only if that source started it. */
export function stopSpeech(sourceId?: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const { speechSourceId } = getState().device;
    if (speechSourceId === null || (sourceId !== undefined && sourceId !== speechSourceId)) return;
    services.speaker.stop();
    dispatch(speechSourceChanged(null));
  };
}
