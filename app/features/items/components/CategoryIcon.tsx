import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from '@app/components/Icon';
import type { Tone } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

const EARRINGS_PATTERN = /earring|\b(studs?|hoops?|jhumk)/i;

// Categories are free text. The first match wins.
const ICONS_BY_PATTERN: [RegExp, IconName][] = [
  [/\b(ring|band)/i, 'ring'],
  [/necklace|choker|locket|collar/i, 'necklace'],
  [/chain/i, 'link-variant'],
  [/bangle|kada|\bcuffs?$/i, 'circle-double'],
  [/bracelet|anklet/i, 'dots-circle'],
  [/watch/i, 'watch'],
  [/brooch/i, 'flower-outline'],
  [/coin/i, 'circle-multiple-outline'],
  [/bullion|\bbars?\b/i, 'gold'],
];

interface IconProps {
  size: number;
  tone: Tone;
}

// The icon font has no earrings.
function EarringsIcon({ size, tone }: IconProps) {
  const color = useColors()[tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {[6.5, 17.5].map(x => [
        <Circle key="stud" cx={x} cy={4.5} r={1.8} fill={color} />,
        <Path
          key="drop"
          d={`M${x} 5v4.5c-1.8 3-3.2 5-3.2 7.3a3.2 3.2 0 0 0 6.4 0c0-2.3-1.4-4.3-3.2-7.3`}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />,
      ])}
    </Svg>
  );
}

export function CategoryIcon({ category, size, tone }: IconProps & { category: string }) {
  if (EARRINGS_PATTERN.test(category)) {
    return <EarringsIcon size={size} tone={tone} />;
  }
  const name = ICONS_BY_PATTERN.find(([pattern]) => pattern.test(category))?.[1];
  return <Icon name={name ?? 'diamond-stone'} size={size} color={tone} />;
}
