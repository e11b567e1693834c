import { memo } from 'react';

import type { AuditLine } from '@app/api/generated';
import { IconButton } from '@app/components/IconButton';
import { useToast } from '@app/components/overlays/ToastProvider';
import { getLineTitle } from '@app/domain/audits/lineNotes';
import { getErrorMessage } from '@app/domain/errors';
import { formatMetal, joinDetails } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';

import type { RecordEntry } from '../hooks/useManualCounting';
import { createToggle, INCREMENT, type ManualEntry, REMOVAL } from '../manualEntries';
import { CheckButton } from './CheckButton';
import { CountBadge } from './CountBadge';
import { LineRow } from './LineRow';

interface LineActionProps {
  line: AuditLine;
  recordEntry: RecordEntry;
}

function LineAction({ line, recordEntry }: LineActionProps) {
  const showToast = useToast();
  const code = line.productCode || getLineTitle(line);

  // It returns no promise, because a busy button would drop the second of two quick taps.
  function submitEntry(manualEntry: ManualEntry): void {
    recordEntry(line, manualEntry).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  if (!line.isExpected) {
    return (
      <IconButton
        icon="close-circle-outline"
        color="secondaryText"
        label={`Remove ${code}`}
        onPress={() => submitEntry(REMOVAL)}
      />
    );
  }
  return line.isLot ? (
    <IconButton
      icon="plus-circle"
      label={`Count one more ${code}`}
      onPress={() => submitEntry(INCREMENT)}
    />
  ) : (
    <CheckButton
      label={`${code} found`}
      isChecked={line.countedQty > 0}
      onPress={() => submitEntry(createToggle(line))}
    />
  );
}

interface SessionLineRowProps extends LineActionProps {
  onSelect: (lineId: string) => void;
}

export const SessionLineRow = memo(function SessionLineRow({
  line,
  recordEntry,
  onSelect,
}: SessionLineRowProps) {
  const status = useAppSelector(state => selectItem(state, line.id)?.status ?? 'in_stock');
  const statusNote = !line.isExpected && status !== 'in_stock' && `Recorded as ${status}`;
  return (
    <LineRow
      line={line}
      detail={joinDetails(line.productCode, statusNote || formatMetal(line))}
      trailing={<CountBadge line={line} />}
      action={<LineAction line={line} recordEntry={recordEntry} />}
      onPress={() => onSelect(line.id)}
    />
  );
});
