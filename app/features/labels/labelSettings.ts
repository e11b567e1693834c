import { z } from 'zod';

import type { KeyValueStorage } from '@app/device/types';

import { LABEL_FORMAT_IDS } from './labelFormats';

const STORAGE_KEY = 'labelSettings';

const labelSettingsSchema = z.object({
  formatId: z.enum(LABEL_FORMAT_IDS),
  dpi: z.literal([203, 300]),
  isDataMatrixOnly: z.boolean(),
});

/** The label stock and the printer that this phone uses. */
export type LabelSettings = z.infer<typeof labelSettingsSchema>;

export const DEFAULT_LABEL_SETTINGS: LabelSettings = {
  formatId: 'dumbbell',
  dpi: 203,
  isDataMatrixOnly: false,
};

export async function readLabelSettings(storage: KeyValueStorage): Promise<LabelSettings> {
  const { [STORAGE_KEY]: json } = await storage.getMany([STORAGE_KEY]);
  return json ? labelSettingsSchema.parse(JSON.parse(json)) : DEFAULT_LABEL_SETTINGS;
}

export function writeLabelSettings(
  storage: KeyValueStorage,
  settings: LabelSettings,
): Promise<void> {
  return storage.setMany({ [STORAGE_KEY]: JSON.stringify(settings) });
}
