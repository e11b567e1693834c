/** The groups that change how the file is read. Each renders only when the file needs it. */
import { useState } from 'react';

import type { ImportPreview, ImportUpdate } from '@app/api/generated';
import { CheckMark } from '@app/components/ChoiceRow';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { SelectRow } from '@app/components/SelectRow';
import { SwitchRow } from '@app/components/SwitchRow';
import { formatCount } from '@app/domain/format';
import { NewLocationDialog } from '@app/features/locations/components/NewLocationDialog';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations, selectPickListValues } from '@app/redux/selectors';

export interface OptionProps {
  preview: ImportPreview;
  isDisabled: boolean;
  onUpdate: (update: ImportUpdate) => void;
}

const NO_DEFAULT = { value: null, label: 'Not set' };

export function DecimalQuestionGroup({ preview, isDisabled, onUpdate }: OptionProps) {
  const question = preview.decimalQuestion;
  if (!question) {
    return null;
  }
  return (
    <Group label="One question" footer="Your answer applies to every number in the file.">
      <Row
        title={question.message}
        titleVariant="bodyStrong"
        titleLineCount={0}
        leading={<IconTile icon="help" tone={question.answer ? 'silver' : 'warning'} />}
      />
      {question.options.map(({ decimalSeparator, label }) => (
        <Row
          key={decimalSeparator}
          role="radio"
          aria-checked={question.answer === decimalSeparator}
          title={label}
          trailing={<CheckMark isChecked={question.answer === decimalSeparator} />}
          isDisabled={isDisabled}
          onPress={() => onUpdate({ decimalSeparator })}
        />
      ))}
    </Group>
  );
}

export function DefaultsGroup({ preview, isDisabled, onUpdate }: OptionProps) {
  const { defaults, neededDefaults } = preview;
  const metals = useAppSelector(state => selectPickListValues(state, 'metal'));
  const karats = useAppSelector(state => selectPickListValues(state, 'karat'));
  const locations = useAppSelector(selectLocations);
  const [isAddingLocation, setIsAddingLocation] = useState(false);
  if (!Object.values(neededDefaults).some(Boolean)) {
    return null;
  }

  const describeNeed = (rowCount: number) => `For ${formatCount(rowCount, 'row')} without one`;
  const setLocation = (locationId: string | null) => onUpdate({ defaults: { locationId } });
  return (
    <Group label="What the file lacks">
      {neededDefaults.metalType > 0 && (
        <SelectRow
          title="Default metal"
          detail={describeNeed(neededDefaults.metalType)}
          options={[NO_DEFAULT, ...metals.map(metal => ({ value: metal, label: metal }))]}
          value={defaults.metalType ?? null}
          isDisabled={isDisabled}
          onChange={metalType => onUpdate({ defaults: { metalType } })}
        />
      )}
      {neededDefaults.karat > 0 && (
        <SelectRow
          title="Default karat"
          detail={describeNeed(neededDefaults.karat)}
          options={[
            NO_DEFAULT,
            ...karats.map(karat => ({ value: Number(karat), label: `${karat}K` })),
          ]}
          value={defaults.karat ?? null}
          isDisabled={isDisabled}
          onChange={karat => onUpdate({ defaults: { karat } })}
        />
      )}
      {neededDefaults.locationId > 0 && (
        <SelectRow
          title="Default location"
          detail={describeNeed(neededDefaults.locationId)}
          options={[NO_DEFAULT, ...locations.map(({ id, name }) => ({ value: id, label: name }))]}
          sheetAction={{ label: 'New location…', onPress: () => setIsAddingLocation(true) }}
          value={defaults.locationId ?? null}
          isDisabled={isDisabled}
          onChange={setLocation}
        />
      )}
      {isAddingLocation && (
        <NewLocationDialog onCreated={setLocation} onClose={() => setIsAddingLocation(false)} />
      )}
    </Group>
  );
}

export function UpdateStockGroup({ preview, isDisabled, onUpdate }: OptionProps) {
  if (preview.stockDifferenceCount === 0 && !preview.updateStock) {
    return null;
  }
  return (
    <Group footer="Leave this off for an older file, so that it doesn’t undo a sale or a move.">
      <SwitchRow
        title="Update quantity, status and location"
        detail={`They differ for ${formatCount(preview.stockDifferenceCount, 'item')} you already have`}
        isOn={preview.updateStock}
        isDisabled={isDisabled}
        onChange={updateStock => onUpdate({ updateStock })}
      />
    </Group>
  );
}
