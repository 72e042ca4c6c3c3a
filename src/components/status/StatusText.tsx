import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LimitStatus } from '../../lib/flight/limitStatus';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { getStatusLabel, STATUS_APPEARANCES } from './statusAppearance';

export interface StatusTextProps {
  status: LimitStatus;
  text: string;
  /** Replaces the status's own icon. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status as an icon, words and a colour. */
export function StatusText({ status, text, icon, style }: StatusTextProps) {
  const appearance = STATUS_APPEARANCES[status];
  return (
    <View accessible aria-label={getStatusLabel(status, text)} style={[styles.row, style]}>
      <Icon name={icon ?? appearance.icon} size={16} color={appearance.color} />
      <AppText preset="captionStrong" color={appearance.color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
