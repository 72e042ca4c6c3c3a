import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ROW_STYLE, RowLabel } from '../RowLabel';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the Switch only shows its state. */
export function SwitchRow({ label, caption, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={ROW_STYLE}
    >
      <RowLabel label={label} caption={caption} />
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
