import { StyleSheet } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SignButtonProps {
  fieldLabel: string;
  /** The current side, such as L or R. When omitted, the button shows ±. */
  sideLabel?: string;
  onPress: () => void;
}

/** Changes the sign of a NumberField, since the phone's decimal keypad has no minus key. */
export function SignButton({ fieldLabel, sideLabel, onPress }: SignButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={
        sideLabel
          ? `Change side of ${fieldLabel}, now ${sideLabel}`
          : `Change sign of ${fieldLabel}`
      }
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      {sideLabel ? (
        <AppText preset="value" color="primary">
          {sideLabel}
        </AppText>
      ) : (
        <Icon name="plus-minus-variant" size={20} color="primary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
});
