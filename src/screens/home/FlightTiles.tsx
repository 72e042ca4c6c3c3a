import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import {
  FLIGHT_SCREEN_ICONS,
  FLIGHT_SCREEN_NAMES,
  type FlightScreenName,
} from '../../components/flight/flightScreens';
import { Icon } from '../../components/Icon';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { getStatusLabel } from '../../components/status/statusAppearance';
import { StatusChip } from '../../components/status/StatusChip';
import { Touchable } from '../../components/Touchable';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import {
  INVALID_ENTRY_SUMMARIES,
  NO_FLIGHT_SUMMARIES,
  summarizeTiles,
  type TileSummary,
} from './tileSummaries';

interface TileProps {
  screenName: FlightScreenName;
  summary: TileSummary;
  onPress: () => void;
}

function Tile({ screenName, summary: { figure, caption, status }, onPress }: TileProps) {
  const colors = useColors();
  const { isPhoneLandscape, isLargeText } = useLayoutClass();
  const accessibilityLabel = compact([
    screenName,
    figure && `${figure.text} ${figure.unit}`,
    status ? getStatusLabel(status, caption) : caption,
  ]).join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.tile,
        isPhoneLandscape && styles.singleRowTile,
        isLargeText && styles.fullWidthTile,
        { backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.titleRow}>
        <Icon name={FLIGHT_SCREEN_ICONS[screenName]} color="primary" />
        <AppText preset="label">{screenName}</AppText>
      </View>
      {figure && <Figure {...figure} />}
      <View style={styles.caption}>
        {status ? (
          <StatusChip status={status} text={caption} />
        ) : (
          <AppText preset="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface FlightTilesProps {
  evaluation: FlightEvaluation | null;
  onOpen: (screenName: FlightScreenName) => void;
}

export function FlightTiles({ evaluation, onOpen }: FlightTilesProps) {
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const validSummaries = evaluation ? summarizeTiles(evaluation) : NO_FLIGHT_SUMMARIES;
  const summaries = hasInvalidEntry ? INVALID_ENTRY_SUMMARIES : validSummaries;
  return (
    <View style={styles.grid}>
      {FLIGHT_SCREEN_NAMES.map(name => (
        <Tile key={name} screenName={name} summary={summaries[name]} onPress={() => onOpen(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 124,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  singleRowTile: { flexBasis: 136 },
  fullWidthTile: { flexBasis: '100%' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 'auto',
    paddingBottom: SPACING.xs,
  },
  caption: { minHeight: 24, justifyContent: 'center' },
});
