import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { AuditLine } from '@app/api/generated';
import { IconTile } from '@app/components/IconTile';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { getLineTitle } from '@app/domain/audits/lineNotes';
import {
  formatInteger,
  formatMetal,
  formatRecentDateTime,
  formatWeight,
  joinDetails,
} from '@app/domain/format';
import { findRecordByTag } from '@app/domain/items/tagIndex';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem, selectItems } from '@app/redux/selectors';

import type { RecordEntry } from '../hooks/useManualCounting';
import { createCount, createUndo, REMOVAL, typedQuantitySchema } from '../manualEntries';
import { CountBadge } from './CountBadge';
import { LineRow } from './LineRow';

interface LineSheetProps {
  line: AuditLine;
  recordEntry: RecordEntry;
  onClose: () => void;
}

/** Opens the line's item, or the form for a tag that no item has. */
function ItemLinkRow({ line, onClose }: Omit<LineSheetProps, 'recordEntry'>) {
  const navigation = useNavigation();
  const tag = line.itemId === null ? line.scannedTag : null;
  const item = useAppSelector(state =>
    tag ? findRecordByTag(selectItems(state), tag) : selectItem(state, line.id),
  );

  function openItem(): void {
    onClose();
    if (item) {
      navigation.navigate('ItemDetail', { itemId: item.id });
    } else if (tag) {
      navigation.navigate('ItemForm', {
        mode: 'create',
        prefilledTag: { field: 'rfidTagId', tag },
      });
    }
  }

  return item || tag ? (
    <Row
      title={item ? 'Show item' : 'Add item with this tag'}
      leading={<IconTile icon={item ? 'diamond-stone' : 'plus'} tone="gold" />}
      hasChevron
      onPress={openItem}
    />
  ) : null;
}

/** What a user can do with one line of the open audit. */
export function LineSheet({ line, recordEntry, onClose }: LineSheetProps) {
  const [isTypingCount, setIsTypingCount] = useState(false);
  const lastEntry = line.entries.at(-1);
  const weight = line.grossWeightG !== null && formatWeight(line.grossWeightG);

  if (isTypingCount) {
    return (
      <PromptDialog
        title="Enter count"
        message={joinDetails(
          line.productCode || getLineTitle(line),
          `${formatInteger(line.expectedQty)} expected`,
        )}
        label="Pieces counted"
        initialText={line.countedQty > 0 ? String(line.countedQty) : ''}
        inputProps={{ keyboardType: 'number-pad' }}
        schema={typedQuantitySchema}
        submitLabel="Save count"
        onSubmit={quantity => recordEntry(line, createCount(quantity))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={line.productCode || 'Unknown tag'} onClose={onClose}>
      <LineRow
        line={line}
        titleLineCount={0}
        detail={joinDetails(formatMetal(line), weight, line.locationName)}
        trailing={<CountBadge line={line} />}
      />
      <Row
        title="Enter count"
        leading={<IconTile icon="dialpad" />}
        onPress={() => setIsTypingCount(true)}
      />
      {lastEntry && (
        <Row
          title={lastEntry.kind === 'scan' ? 'Undo last scan' : 'Undo last count'}
          detail={joinDetails(formatRecentDateTime(lastEntry.occurredAt), lastEntry.userEmail)}
          leading={<IconTile icon="undo" tone="silver" />}
          onPress={() => recordEntry(line, createUndo(lastEntry.id)).then(onClose)}
        />
      )}
      <ItemLinkRow line={line} onClose={onClose} />
      {!line.isExpected && (
        <Row
          title="Remove from the audit"
          titleColor="danger"
          leading={<IconTile icon="close" tone="danger" />}
          onPress={() => recordEntry(line, REMOVAL).then(onClose)}
        />
      )}
    </Sheet>
  );
}
