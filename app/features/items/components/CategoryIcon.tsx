import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@app/components/Icon';
import type { Tone } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

/** SVG path data on a 24 by 24 grid, for the pieces that the icon font lacks. */
interface IconPaths {
  stroked: string[];
  filled: string[];
}

function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

const EARRINGS: IconPaths = {
  stroked: [6.5, 17.5].map(
    x => `M${x} 5v4.5c-1.8 3-3.2 5-3.2 7.3a3.2 3.2 0 0 0 6.4 0c0-2.3-1.4-4.3-3.2-7.3`,
  ),
  filled: [6.5, 17.5].map(x => createEllipsePath(x, 4.5, 1.8)),
};

const CHARM_BRACELET: IconPaths = {
  stroked: [createEllipsePath(12, 8, 10, 5.2), 'M4.8 12v3 M12 13.5v3.5 M19.2 12v3'],
  filled: [
    createEllipsePath(4.8, 16.4, 2.1),
    'M12 22.8l-3.3-3.4a2.1 2.1 0 0 1 3.3-2.6a2.1 2.1 0 0 1 3.3 2.6z',
    createEllipsePath(19.2, 16.4, 2.1),
  ],
};

const BANGLE: IconPaths = {
  stroked: [createEllipsePath(12, 9.5, 9.5, 4.5), 'M2.5 9.5v4.7a9.5 4.8 0 0 0 19 0V9.5'],
  filled: [
    createEllipsePath(7, 15.8, 0.9),
    createEllipsePath(12, 16.5, 0.9),
    createEllipsePath(17, 15.8, 0.9),
  ],
};

// Categories are free text. The first match wins.
const ICONS_BY_PATTERN: [RegExp, IconName | IconPaths][] = [
  [/earring|\b(studs?|hoops?|jhumk)/i, EARRINGS],
  [/\b(ring|band)/i, 'ring'],
  [/necklace|choker|locket|collar/i, 'necklace'],
  [/bracelet|anklet/i, CHARM_BRACELET],
  [/chain/i, 'link-variant'],
  [/bangle|kada|\bcuffs?$/i, BANGLE],
  [/watch/i, 'watch'],
  [/brooch/i, 'flower-outline'],
  [/coin/i, 'circle-multiple-outline'],
  [/bullion|\bbars?\b/i, 'gold'],
];

interface CategoryIconProps {
  category: string;
  size: number;
  tone: Tone;
}

export function CategoryIcon({ category, size, tone }: CategoryIconProps) {
  const color = useColors()[tone];
  const icon = ICONS_BY_PATTERN.find(([pattern]) => pattern.test(category))?.[1] ?? 'diamond-stone';
  if (typeof icon === 'string') {
    return <Icon name={icon} size={size} color={tone} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={icon.stroked.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path d={icon.filled.join(' ')} fill={color} />
    </Svg>
  );
}
