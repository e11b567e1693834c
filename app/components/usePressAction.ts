import { useRef, useState } from 'react';

import { getErrorMessage } from '@app/domain/errors';

import { useToast } from './overlays/ToastProvider';

/** A press handler. If it returns a promise, its control is busy until that settles. */
export type PressHandler = () => unknown;

interface PressAction {
  isBusy: boolean;
  handlePress: () => Promise<void>;
}

/** Ignores presses while `onPress` runs, and shows its error in a toast. */
export function usePressAction(onPress: PressHandler | undefined): PressAction {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let a second press through before the next render.
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    const result = onPress?.();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsBusy(true);
      await result.catch((error: unknown) => showToast(getErrorMessage(error)));
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, handlePress };
}
