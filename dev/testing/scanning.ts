/** A reader and a camera for screen tests. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from './FakeDevice';

const READ_INTERVAL_MS = 20;
const BURST_INTERVAL_MS = 5000;

const textsByField = new WeakMap<object, string>();
let timestampMs = 0;

/**
 * Sends `tags` as one burst of a reader in keyboard mode, each followed by Enter. The field's text
 * accumulates, as it does on a phone.
 */
export async function enterReaderInput(...tags: string[]): Promise<void> {
  const field = await screen.findByLabelText('Reader input');
  timestampMs += BURST_INTERVAL_MS;
  await act(async () => {
    for (const tag of tags) {
      const text = (textsByField.get(field) ?? '') + tag;
      textsByField.set(field, text);
      timestampMs += READ_INTERVAL_MS;
      const event = { timeStamp: timestampMs, nativeEvent: { text } };
      fireEvent(field, 'change', event);
      fireEvent(field, 'submitEditing', event);
    }
  });
}

/** Holds `barcode` in front of the running camera for `frameCount` frames. */
export function showBarcode(device: FakeDevice, barcode: string, frameCount = 30): Promise<void> {
  return act(async () => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      device.activeCameras.forEach(camera => camera.onFrame([barcode]));
    }
  });
}
