import { useRef } from 'react';
import { View } from 'react-native';

import { SHARE_CARD_SIZE, ShareCard } from './share-card';
import { useServices } from '../../../common/services-context';
import type { Session } from '../../../domain/session';
import { useAppDispatch } from '../../../store/hooks';
import { showError } from '../../../store/toast-slice';
import { FixedLightTheme } from '../../../ui/theme';

const IMAGE_SIZE = { width: 1080, height: 1350 };

interface ShareCaptureProps {
  session: Session;
  streak: number;
  onDone: () => void;
}

/** Draws the score card, and shares its image once it is laid out. Mount it behind the screen. */
export function ShareCapture({ session, streak, onDone }: ShareCaptureProps) {
  const dispatch = useAppDispatch();
  const { captureView, shareSheet } = useServices();
  const cardRef = useRef<View>(null);

  const shareCard = async () => {
    // The native views exist only from the frame after the layout.
    await new Promise(requestAnimationFrame);
    if (cardRef.current)
      await shareSheet.shareImage(await captureView(cardRef.current, IMAGE_SIZE));
  };

  return (
    <View
      ref={cardRef}
      aria-hidden
      aria-label="Score card"
      collapsable={false}
      style={{ position: 'absolute', ...SHARE_CARD_SIZE }}
      onLayout={() =>
        void shareCard()
          .catch(() => dispatch(showError('Couldn’t share your score. Please try again.')))
          .finally(onDone)
      }
    >
      <FixedLightTheme>
        <ShareCard session={session} streak={streak} />
      </FixedLightTheme>
    </View>
  );
}
