import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@app/theme/colors';

const GEM_PATH = 'M7 4h10l4 5.5L12 21 3 9.5 7 4Z M3 9.5h18 M10 4 8.2 9.5 12 21l3.8-11.5L14 4';

export function Logo({ size = 88 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-9 -8.5 42 42">
      <Rect x={-9} y={-8.5} width={42} height={42} rx={11} fill={BRAND_COLORS.background} />
      <Path
        d={GEM_PATH}
        fill="none"
        stroke={BRAND_COLORS.gem}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
