import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../lib/theme/colors';
import { useColors } from '../lib/theme/ColorsContext';
import { RADIUS } from '../lib/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  fill,
  iconSize,
  isDisabled,
  style,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  disabled: { opacity: 0.4 },
});
