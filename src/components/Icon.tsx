import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorToken } from '../lib/theme/colors';
import { useColors } from '../lib/theme/ColorsContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
