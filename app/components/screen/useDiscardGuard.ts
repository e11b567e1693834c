import { useCallback, useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '../overlays/OverlayHost';

/**
 * Asks before the screen closes with unsaved changes, whether by a button, a swipe or Android's
 * back button. Returns a function to call after saving, which lets the screen close.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isClosingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose =
      isClosingAllowed.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you have entered here will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isClosingAllowed.current = true;
  }, []);
}
