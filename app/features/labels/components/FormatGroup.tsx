import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { Group } from '@app/components/Group';
import { useColors } from '@app/theme/useColors';

import {
  countLabelsPerPage,
  getLabelOrigin,
  LABEL_FORMAT_IDS,
  LABEL_FORMATS,
  type LabelFormat,
  type LabelFormatId,
} from '../labelFormats';

/** One page of the format in miniature. */
function FormatIcon({ format, isSelected }: { format: LabelFormat; isSelected: boolean }) {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={56}
      height={38}
      viewBox={`0 0 ${format.page.width} ${format.page.height}`}
    >
      {Array.from({ length: countLabelsPerPage(format) }, (_, position) => (
        <Path
          key={position}
          d={format.outline}
          transform={`translate(${getLabelOrigin(format, position).join(' ')})`}
          fill={isSelected ? colors.accent : colors.silver}
          stroke={colors.surface}
          // Widens the gaps between a sheet's labels, which would vanish at this size.
          strokeWidth={format.page.height / 50}
        />
      ))}
    </Svg>
  );
}

interface FormatGroupProps {
  formatId: LabelFormatId;
  onChange: (formatId: LabelFormatId) => void;
  /** Rows with the options of the selected format. */
  children: ReactNode;
}

export function FormatGroup({ formatId, onChange, children }: FormatGroupProps) {
  return (
    <Group label="Label">
      {LABEL_FORMAT_IDS.map(id => (
        <ChoiceRow
          key={id}
          role="radio"
          title={LABEL_FORMATS[id].name}
          detail={LABEL_FORMATS[id].description}
          leading={<FormatIcon format={LABEL_FORMATS[id]} isSelected={id === formatId} />}
          isChecked={id === formatId}
          onPress={() => onChange(id)}
        />
      ))}
      {children}
    </Group>
  );
}
