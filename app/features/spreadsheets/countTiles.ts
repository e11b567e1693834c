import type { NumberTileProps } from '@app/components/NumberTiles';
import { formatInteger } from '@app/domain/format';

const ROW_KINDS = {
  new: { label: 'New', icon: 'plus', tone: 'success' },
  updated: { label: 'Updated', icon: 'pencil-outline', tone: 'info' },
  unchanged: { label: 'Unchanged', icon: 'equal', tone: 'silver' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'silver' },
  invalid: { label: 'With problems', icon: 'alert-outline', tone: 'danger' },
} as const;

export function createCountTile(kind: keyof typeof ROW_KINDS, rowCount: number): NumberTileProps {
  const { label, icon, tone } = ROW_KINDS[kind];
  return { label, icon, tone: rowCount > 0 ? tone : 'silver', value: formatInteger(rowCount) };
}
