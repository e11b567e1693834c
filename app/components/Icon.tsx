import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type { ColorName } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the name. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
