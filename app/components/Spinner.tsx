import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps) {
  return <ActivityIndicator aria-label="Working" size={size} color={useColors()[color]} />;
}
