import { StyleSheet } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusText, type StatusTextProps } from './StatusText';

export function StatusChip({ style, ...textProps }: StatusTextProps) {
  const colors = useColors();
  const backgroundColor = colors[STATUS_APPEARANCES[textProps.status].fill];
  return <StatusText {...textProps} style={[styles.chip, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
});
