import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { PRINT_COLORS } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

import { LABEL_FONT_FAMILY, type LabelDrawing } from '../drawLabel';
import { LABEL_FORMATS, MM_PER_INCH } from '../labelFormats';
import type { LabelSettings } from '../labelSettings';

// All formats share one scale. The blank tail of a longer label runs out of the picture.
const PICTURE_WIDTH_MM = 58;
const MIN_SIDE_MARGIN_MM = 2;
const VERTICAL_MARGIN_MM = 4;

interface LabelPictureProps {
  drawing: LabelDrawing;
  settings: LabelSettings;
}

export function LabelPicture({ drawing, settings }: LabelPictureProps) {
  const format = LABEL_FORMATS[settings.formatId];
  const sideMargin = Math.max(MIN_SIDE_MARGIN_MM, (PICTURE_WIDTH_MM - format.width) / 2);
  const height = format.height + 2 * VERTICAL_MARGIN_MM;

  return (
    <View
      accessible
      role="img"
      aria-label={`Label: ${drawing.textLines.map(({ text }) => text).join(', ')}`}
      style={{ aspectRatio: PICTURE_WIDTH_MM / height, backgroundColor: useColors().soft.accent }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-sideMargin} ${-VERTICAL_MARGIN_MM} ${PICTURE_WIDTH_MM} ${height}`}
      >
        <Path
          d={format.outline}
          fill={PRINT_COLORS.paper}
          stroke={PRINT_COLORS.edge}
          strokeWidth={0.1}
        />
        <G transform={`scale(${MM_PER_INCH / settings.dpi})`} fill={PRINT_COLORS.ink}>
          <Path d={drawing.symbolPath} />
          {drawing.textLines.map(({ text, ...textProps }, index) => (
            <Text key={index} fontFamily={LABEL_FONT_FAMILY} textAnchor="middle" {...textProps}>
              {text}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}
