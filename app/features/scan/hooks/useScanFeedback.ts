import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDevice } from '@app/device/DeviceContext';

const HIGHLIGHT_DURATION_MS = 700;

export type FeedbackKind = 'success' | 'warning' | 'error';
export type GiveFeedback = (kind: FeedbackKind, announcement: string) => void;

interface ScanFeedback {
  /** The kind of the latest feedback, for as long as the viewfinder shows it. */
  feedbackKind: FeedbackKind | undefined;
  giveFeedback: GiveFeedback;
}

/** Confirms a scan without a sound: by a haptic, the viewfinder's colour and the screen reader. */
export function useScanFeedback(): ScanFeedback {
  const { haptics } = useDevice();
  const [feedback, setFeedback] = useState<{ kind: FeedbackKind } | null>(null);

  useEffect(() => {
    if (feedback) {
      const timer = setTimeout(() => setFeedback(null), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [feedback]);

  const giveFeedback = useCallback<GiveFeedback>(
    (kind, announcement) => {
      haptics.triggerFeedback(kind);
      AccessibilityInfo.announceForAccessibility(announcement);
      setFeedback({ kind });
    },
    [haptics],
  );

  return { feedbackKind: feedback?.kind, giveFeedback };
}
