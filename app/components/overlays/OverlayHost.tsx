import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { Button } from '../Button';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message?: string;
  /** Names the action: "Delete item", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/**
 * Hosts the dialogs and sheets of one stack screen. A single host at the root would be drawn
 * behind a modal screen on iOS.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(request => {
    Keyboard.dismiss();
    return new Promise(resolve => setConfirmation({ ...request, resolve }));
  }, []);

  function answerConfirmation(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <Portal.Host>
        {children}
        {confirmation && (
          <Dialog
            title={confirmation.title}
            message={confirmation.message}
            onDismiss={() => answerConfirmation(false)}
          >
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? 'danger' : 'filled'}
              onPress={() => answerConfirmation(true)}
            />
            <Button
              label={confirmation.cancelLabel ?? 'Cancel'}
              variant="plain"
              onPress={() => answerConfirmation(false)}
            />
          </Dialog>
        )}
      </Portal.Host>
    </ConfirmationContext>
  );
}

/** Returns a function that shows a dialog and resolves with whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires an OverlayHost');
  }
  return requestConfirmation;
}
