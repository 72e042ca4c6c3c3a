import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../lib/theme/colors';
import { useColors } from '../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive';

export interface ButtonProps {
  label: string;
  /** A second, smaller line, such as the reason why the button is disabled. */
  caption?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** large is for a screen's main actions. */
  size?: 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces label for screen readers, where label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const APPEARANCES: Record<ButtonVariant | 'disabled', { content: ColorToken; fill?: ColorToken }> =
  {
    primary: { content: 'onPrimary', fill: 'primary' },
    tonal: { content: 'primary', fill: 'primaryContainer' },
    text: { content: 'primary' },
    destructive: { content: 'error', fill: 'errorContainer' },
    disabled: { content: 'textSecondary', fill: 'surfaceVariant' },
  };

export function Button({
  label,
  caption,
  onPress,
  variant = 'tonal',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill } = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={caption}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <View style={styles.texts}>
        <AppText preset="label" color={content} style={styles.text}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText preset="tick" color={content} style={styles.text}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 52 },
  texts: { flexShrink: 1 },
  text: { textAlign: 'center' },
});
