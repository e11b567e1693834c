import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Correction, CorrectionSelection, Location } from '@app/api/generated';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { GroupedList } from '@app/components/GroupedList';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Sheet } from '@app/components/overlays/Sheet';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { formatInteger } from '@app/domain/format';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import {
  canChooseLocation,
  type CorrectionChoice,
  findSelection,
  getCorrectionKey,
  groupCorrections,
  type Selections,
} from '../corrections';
import type { ChooseCorrections } from '../hooks/useCorrections';
import { typedQuantitySchema } from '../manualEntries';
import { CorrectionRow } from './CorrectionRow';

interface ChoiceEditorProps {
  correction: Correction;
  selection: CorrectionSelection | undefined;
  scopeLocations: Location[];
  onChoose: (choice: CorrectionChoice) => void;
  onClose: () => void;
}

/** Asks for a correction's quantity or location. */
function ChoiceEditor({
  correction,
  selection,
  scopeLocations,
  onChoose,
  onClose,
}: ChoiceEditorProps) {
  const { mode, productCode, current, proposed } = correction;
  if (mode === 'needs_quantity') {
    return (
      <PromptDialog
        title="How many are there now?"
        message={`The record of ${productCode} says ${formatInteger(current?.quantity ?? 0)}.`}
        label="Quantity"
        initialText={selection?.quantity?.toString()}
        inputProps={{ keyboardType: 'number-pad' }}
        schema={typedQuantitySchema}
        submitLabel="Set quantity"
        onSubmit={quantity => onChoose({ quantity })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Move ${productCode} to`} onClose={onClose}>
      {scopeLocations.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          isChecked={id === (selection?.locationId ?? proposed?.locationId)}
          onPress={() => {
            onChoose({ locationId: id });
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

interface CorrectionListProps {
  corrections: Correction[];
  selections: Selections;
  scopeLocations: Location[];
  onChoose: ChooseCorrections;
}

export function CorrectionList({
  corrections,
  selections,
  scopeLocations,
  onChoose,
}: CorrectionListProps) {
  const [editedCorrection, setEditedCorrection] = useState<Correction | null>(null);
  const groups = useMemo(() => groupCorrections(corrections), [corrections]);

  function toggleCorrection(correction: Correction): void {
    if (findSelection(correction, selections)) {
      onChoose([correction], null);
    } else if (correction.mode === 'needs_quantity') {
      setEditedCorrection(correction);
    } else {
      onChoose([correction], {});
    }
  }

  function renderRow(correction: Correction) {
    const hasEditor =
      correction.mode === 'needs_quantity' ||
      (canChooseLocation(correction) && scopeLocations.length > 1);
    return (
      <CorrectionRow
        correction={correction}
        selection={findSelection(correction, selections)}
        onPress={() => (hasEditor ? setEditedCorrection(correction) : toggleCorrection(correction))}
        onToggle={() => toggleCorrection(correction)}
      />
    );
  }

  function renderTickAllButton(rows: Correction[]) {
    if (rows.length < 2 || rows[0]?.mode !== 'optional') {
      return null;
    }
    const unselectedRows = rows.filter(row => !findSelection(row, selections));
    return unselectedRows.length > 0 ? (
      <TextButton label="Tick all" onPress={() => onChoose(unselectedRows, {})} />
    ) : (
      <TextButton label="Untick all" onPress={() => onChoose(rows, null)} />
    );
  }

  return (
    <>
      <GroupedList
        groups={groups.map(group => ({
          ...group,
          key: group.label,
          action: renderTickAllButton(group.rows),
        }))}
        getRowKey={getCorrectionKey}
        renderRow={renderRow}
        header={
          <Text color="secondaryText" style={styles.introduction}>
            These changes will be made to your stock. The audit is then final.
          </Text>
        }
      />
      {editedCorrection && (
        <ChoiceEditor
          correction={editedCorrection}
          selection={findSelection(editedCorrection, selections)}
          scopeLocations={scopeLocations}
          onChoose={choice => onChoose([editedCorrection], choice)}
          onClose={() => setEditedCorrection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 18 },
});
