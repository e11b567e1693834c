import { createSelector } from '@reduxjs/toolkit';

import type { IconName } from '@app/components/Icon';
import { formatInteger } from '@app/domain/format';
import { selectIsOffline, selectRejectedCount, selectWaitingCount } from '@app/redux/selectors';
import type { Tone } from '@app/theme/colors';

interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const selectSyncSummary = createSelector(
  [selectRejectedCount, selectWaitingCount, selectIsOffline],
  (rejectedCount, waitingCount, isOffline): SyncSummary => {
    if (rejectedCount > 0) {
      return {
        label: `${formatInteger(rejectedCount)} refused`,
        icon: 'cloud-alert-outline',
        tone: 'danger',
      };
    }
    if (waitingCount > 0) {
      return {
        label: `${formatInteger(waitingCount)} waiting`,
        icon: 'cloud-upload-outline',
        tone: 'warning',
      };
    }
    return isOffline
      ? { label: 'Offline', icon: 'cloud-off-outline', tone: 'warning' }
      : { label: 'Up to date', icon: 'cloud-check-outline', tone: 'success' };
  },
);
