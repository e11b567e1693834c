import { useEffect, useState } from 'react';

import { useToast } from '@app/components/overlays/ToastProvider';
import { useDevice } from '@app/device/DeviceContext';

import {
  DEFAULT_LABEL_SETTINGS,
  type LabelSettings,
  readLabelSettings,
  writeLabelSettings,
} from '../labelSettings';

/** Returns the stored settings, or null while they are being read, and their setter. */
export function useLabelSettings(): [LabelSettings | null, (settings: LabelSettings) => void] {
  const { storage } = useDevice();
  const showToast = useToast();
  const [settings, setSettings] = useState<LabelSettings | null>(null);

  useEffect(() => {
    readLabelSettings(storage).then(setSettings, () => setSettings(DEFAULT_LABEL_SETTINGS));
  }, [storage]);

  function saveSettings(newSettings: LabelSettings): void {
    setSettings(newSettings);
    writeLabelSettings(storage, newSettings).catch(() =>
      showToast('This choice couldn’t be saved for next time.'),
    );
  }

  return [settings, saveSettings];
}
