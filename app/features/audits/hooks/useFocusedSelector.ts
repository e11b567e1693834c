import { useIsFocused } from '@react-navigation/native';

import type { AuditLine } from '@app/api/generated';
import { type Buckets, EMPTY_BUCKETS } from '@app/domain/replica/buckets';
import { useAppSelector } from '@app/redux/hooks';
import { selectAuditLines } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

const isAlwaysEqual = () => true;

/**
 * Like `useAppSelector`, but keeps its last value while another screen covers this one, so that a
 * scan renders nothing below the counting screen.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, useIsFocused() ? Object.is : isAlwaysEqual);
}

/** Returns the open audit's lines, queued entries included. */
export function useFocusedAuditLines(auditId: string): Buckets<AuditLine> {
  return useFocusedSelector(state => selectAuditLines(state, auditId) ?? EMPTY_BUCKETS);
}
