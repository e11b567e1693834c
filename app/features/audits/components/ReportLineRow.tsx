import { useNavigation } from '@react-navigation/native';

import type { AuditLine } from '@app/api/generated';
import { Badge, type BadgeTone } from '@app/components/Badge';
import { getMissingQuantity } from '@app/domain/audits/auditWeights';
import { getLineResult, type LineResult } from '@app/domain/audits/counting';
import { formatCount, joinDetails } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';

import { RESULT_LABELS } from '../auditText';
import { CountBadge, hasCountBadge } from './CountBadge';
import { LineRow } from './LineRow';

function getResultTone(line: AuditLine, result: LineResult): BadgeTone {
  if (result === 'found') {
    return 'success';
  }
  return getMissingQuantity(line) > 0 ? 'danger' : 'silver';
}

/** A line of a closed audit. It opens its item, if that still exists. */
export function ReportLineRow({ line, detail }: { line: AuditLine; detail: string }) {
  const navigation = useNavigation();
  const hasItem = useAppSelector(state => selectItem(state, line.id) !== undefined);
  const result = getLineResult(line, 'closed');
  const isMissingLot = result === 'missing' && line.isLot;
  const showsCount = result === 'unexpected' || (result !== 'missing' && hasCountBadge(line));

  return (
    <LineRow
      line={line}
      detail={joinDetails(
        line.productCode,
        detail,
        isMissingLot && formatCount(line.expectedQty, 'piece'),
      )}
      trailing={
        showsCount ? (
          <CountBadge line={line} />
        ) : (
          <Badge label={RESULT_LABELS[result]} tone={getResultTone(line, result)} />
        )
      }
      onPress={hasItem ? () => navigation.navigate('ItemDetail', { itemId: line.id }) : undefined}
    />
  );
}
