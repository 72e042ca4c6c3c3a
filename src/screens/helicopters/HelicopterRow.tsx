import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { ActiveBadge } from '../../components/lists/ActiveBadge';
import { SwipeToDelete } from '../../components/lists/SwipeToDelete';
import { StatusText } from '../../components/status/StatusText';
import { Touchable } from '../../components/Touchable';
import { AIR_INTAKE_LABELS } from '../../lib/aircraft/aircraftType';
import { getMaxGrossWeightKg } from '../../lib/aircraft/configurationLimits';
import { checkWeighing } from '../../lib/flight/checkWeighing';
import type { Helicopter } from '../../lib/records/helicopter';
import { useColors } from '../../lib/theme/ColorsContext';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../lib/theme/metrics';
import { formatCalendarDate } from '../../lib/units/calendarDate';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatQuantity, formatValue } from '../../lib/units/format';

interface HelicopterRowProps {
  helicopter: Helicopter;
  isActive: boolean;
  onActivate: () => void;
  onEdit: () => void;
  onShowActions: () => void;
  onDelete: () => void;
}

function getFigures(helicopter: Helicopter) {
  const { weight, arm } = DISPLAY_UNITS[helicopter.units];
  return [
    { label: 'Empty', value: helicopter.basicEmptyWeightKg, unit: weight },
    { label: 'Arm', value: helicopter.basicEmptyArmLongM, unit: arm },
    { label: 'Max gross', value: getMaxGrossWeightKg(helicopter), unit: weight },
  ];
}

function describeSetup({
  airIntake,
  cargoHook,
  frontSeatLayout,
  weighingDate,
}: Helicopter): string {
  return compact([
    AIR_INTAKE_LABELS[airIntake],
    cargoHook !== 'none' && `cargo ${cargoHook}`,
    frontSeatLayout === 'dual' && 'dual front seat',
    weighingDate && `weighed ${formatCalendarDate(weighingDate)}`,
  ]).join(' · ');
}

export function HelicopterRow({
  helicopter,
  isActive,
  onActivate,
  onEdit,
  onShowActions,
  onDelete,
}: HelicopterRowProps) {
  const colors = useColors();
  const { registration } = helicopter;
  const figures = getFigures(helicopter);
  const cautions = checkWeighing(helicopter).map(finding => finding.message);
  const setupText = describeSetup(helicopter);

  return (
    <SwipeToDelete itemName={registration} onDelete={onDelete} style={styles.card}>
      {isSwiped => (
        <>
          <Touchable
            aria-label={compact([
              registration,
              isActive && 'active',
              ...figures.map(({ label, value, unit }) => `${label} ${formatQuantity(value, unit)}`),
              setupText,
              ...cautions,
            ]).join(', ')}
            accessibilityHint={isActive ? 'Edits it' : 'Makes it the active helicopter'}
            disabled={isSwiped}
            onPress={isActive ? onEdit : onActivate}
            style={[
              styles.card,
              styles.content,
              isActive && !isSwiped && { borderColor: colors.primary },
            ]}
          >
            <View style={styles.titleRow}>
              <AppText preset="result">{registration}</AppText>
              {isActive && <ActiveBadge />}
            </View>
            <View style={styles.figures}>
              {figures.map(({ label, value, unit }) => (
                <View key={label} style={styles.figure}>
                  <AppText preset="caption" color="textSecondary">
                    {label}
                  </AppText>
                  <Figure preset="value" text={formatValue(value, unit)} unit={unit.symbol} />
                </View>
              ))}
            </View>
            <AppText preset="caption" color="textSecondary">
              {setupText}
            </AppText>
            {cautions.map(caution => (
              <StatusText key={caution} status="caution" text={caution} />
            ))}
          </Touchable>
          <View style={styles.buttons}>
            <IconButton
              icon="pencil-outline"
              label={`Edit ${registration}`}
              isDisabled={isSwiped}
              onPress={onEdit}
            />
            <IconButton
              icon="dots-vertical"
              label={`Actions for ${registration}`}
              isDisabled={isSwiped}
              onPress={onShowActions}
            />
          </View>
        </>
      )}
    </SwipeToDelete>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    paddingVertical: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginRight: 2 * MIN_TOUCH_TARGET - SPACING.lg,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '33%', paddingRight: SPACING.xs },
  buttons: { position: 'absolute', top: SPACING.sm, right: 0, flexDirection: 'row' },
});
