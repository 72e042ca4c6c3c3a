import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { StatusChip } from '../../components/status/StatusChip';
import { Touchable } from '../../components/Touchable';
import type { ResultDescription } from '../../lib/flight/describeResults';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { TEXT_PRESETS } from '../../lib/theme/typography';
import { getResultLabel, ResultFigure } from './ResultFigure';

interface ResultCardProps {
  title: string;
  description: ResultDescription;
  /** Opens the worked calculation. When omitted, the card is disabled. */
  onPress?: () => void;
}

export function ResultCard({ title, description, onPress }: ResultCardProps) {
  const colors = useColors();
  const { isNarrow, isLargeText } = useLayoutClass();
  const { figure, note, status, marginText } = description;
  // The reason for a missing figure needs the figure's line.
  const hasFigureLine = figure !== null || note === '';

  return (
    <Touchable
      aria-label={getResultLabel(title, description)}
      accessibilityHint="Shows the calculation"
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        isLargeText && styles.fullWidthCard,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.titleRow}>
        <AppText preset="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon name="chevron-right" size={16} color="primary" />}
      </View>
      {hasFigureLine && (
        <View style={styles.figure}>
          <ResultFigure figure={figure} isCompact={figure?.isLowerBound} />
        </View>
      )}
      <AppText preset="caption" color={figure ? 'textSecondary' : 'text'} style={styles.note}>
        {note}
      </AppText>
      <StatusChip status={status} text={marginText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingTop: 6,
    paddingBottom: 7,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  narrowCard: { paddingLeft: SPACING.sm, paddingRight: 0 },
  fullWidthCard: { flexBasis: '100%' },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  title: { flex: 1 },
  figure: {
    minHeight: TEXT_PRESETS.result.lineHeight,
    marginVertical: -3,
    justifyContent: 'center',
  },
  note: { marginBottom: 'auto', paddingBottom: 2 },
});
