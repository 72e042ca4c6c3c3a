import { pick } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useFieldSequence } from '../../../components/fields/useFieldSequence';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { StatusText } from '../../../components/status/StatusText';
import {
  getReportedWindDirectionDeg,
  TAS_FORMAT,
  VARIATION_FORMAT,
  WIND_DIRECTION_FORMAT,
  WIND_SPEED_FORMAT,
} from '../../../lib/e6b/legFormats';
import { doesWindExceedAirspeed } from '../../../lib/e6b/windTriangle';
import { describeUnsolvedLeg, getLegVariationDeg } from '../../../lib/flight/evaluateLeg';
import { getLegChanges, getLegDraft } from '../../../lib/flight/legDraft';
import { useAppState, useAppStore } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../../lib/store/workingCopyActions';
import { SPACING } from '../../../lib/theme/metrics';
import { LegNumberField } from './LegNumberField';

const FIELD_IDS = {
  tas: 'leg:tas',
  windFrom: 'leg:windFrom',
  windSpeed: 'leg:windSpeed',
  variation: 'leg:variation',
};
const FIELD_ORDER = Object.values(FIELD_IDS);
const MIN_FIELD_WIDTH = 66;
const SIDE_BUTTON_WIDTH = 44;

/** TAS, wind and variation. */
export function WindInputs() {
  const store = useAppStore();
  const { helicopter, flight } = useFlightEvaluation();
  const { fontScale } = useLayoutClass();
  const { getFieldProps } = useFieldSequence(FIELD_ORDER);
  const invalidEntries = useAppState(state => state.workingCopy.invalidEntries);
  const leg = getLegDraft(flight);
  const isVariationTyped = leg.isVariationManual || FIELD_IDS.variation in invalidEntries;

  function getCommonProps(fieldId: string, extraWidth = 0) {
    const style = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale + extraWidth };
    return { fieldId, style, isMessageHidden: true, ...getFieldProps(fieldId) };
  }

  function restoreAutomaticVariation(): void {
    editActiveFlight(store, getLegChanges(flight, { isVariationManual: false }), [
      FIELD_IDS.variation,
    ]);
  }

  return (
    <View style={styles.inputs}>
      <View style={styles.row}>
        <LegNumberField
          {...getCommonProps(FIELD_IDS.tas)}
          label="TAS"
          format={TAS_FORMAT}
          value={leg.tasKt}
          getChanges={tasKt => ({ tasKt })}
        />
        <LegNumberField
          {...getCommonProps(FIELD_IDS.windFrom)}
          label="Wind from"
          format={WIND_DIRECTION_FORMAT}
          value={getReportedWindDirectionDeg(leg.windFromDeg)}
          getChanges={directionDeg => ({ windFromDeg: directionDeg % 360 })}
        />
        <LegNumberField
          {...getCommonProps(FIELD_IDS.windSpeed)}
          label="Wind"
          format={WIND_SPEED_FORMAT}
          value={leg.windKt}
          getChanges={windKt => ({ windKt })}
        />
        <LegNumberField
          {...getCommonProps(FIELD_IDS.variation, SIDE_BUTTON_WIDTH)}
          label="Variation"
          labelView={
            <AppText preset="caption" color="textSecondary">
              {isVariationTyped ? 'Variation · typed' : 'Variation · auto'}
            </AppText>
          }
          format={VARIATION_FORMAT}
          value={getLegVariationDeg(leg, flight.date)}
          placeholder="–"
          getChanges={variationDeg => ({ variationDeg, isVariationManual: true })}
        />
      </View>
      {Object.values(pick(invalidEntries, FIELD_ORDER)).map(({ label, message }) => (
        <StatusText key={label} status="exceeded" text={`${label}: ${message}`} />
      ))}
      {/* Once the leg has both points, the verdict reports this. */}
      {!flight.leg && doesWindExceedAirspeed(leg) && (
        <StatusText
          status="exceeded"
          text={describeUnsolvedLeg({ kind: 'windExceedsAirspeed' }, helicopter.units)}
        />
      )}
      {isVariationTyped && (
        <Button
          variant="text"
          icon="restore"
          label="Use automatic variation"
          onPress={restoreAutomaticVariation}
          style={styles.automaticButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  automaticButton: { alignSelf: 'flex-end', paddingHorizontal: 0, marginBottom: -SPACING.sm },
});
