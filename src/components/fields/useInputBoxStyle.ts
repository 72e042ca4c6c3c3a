import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { MIN_TOUCH_TARGET, RADIUS } from '../../lib/theme/metrics';

/** Returns the filled box that every input sits in. */
export function useInputBoxStyle({ isFocused = false, hasError = false }): StyleProp<ViewStyle> {
  const colors = useColors();
  const outlineColor = hasError ? colors.error : colors.primary;
  return [
    styles.box,
    { backgroundColor: colors.surfaceVariant },
    (hasError || isFocused) && { boxShadow: `inset 0 0 0 2px ${outlineColor}` },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.field,
  },
});
