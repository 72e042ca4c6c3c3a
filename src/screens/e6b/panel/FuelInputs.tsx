import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFieldSequence } from '../../../components/fields/useFieldSequence';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { CRUISE_ALTITUDE_FORMAT, getFuelRateFormat } from '../../../lib/e6b/legFormats';
import { getLegDraft } from '../../../lib/flight/legDraft';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { formatTemperature } from '../../../lib/units/format';
import { LegNumberField } from './LegNumberField';

const FIELD_IDS = { cruiseAltitude: 'leg:cruiseAltitude', fuelRate: 'leg:fuelRate' };
const FIELD_ORDER = Object.values(FIELD_IDS);

/** The two entries that set the planning rate. */
export function FuelInputs() {
  const { helicopter, flight } = useFlightEvaluation();
  const { isLargeText } = useLayoutClass();
  const { getFieldProps } = useFieldSequence(FIELD_ORDER);
  const leg = getLegDraft(flight);

  return (
    <View style={styles.inputs}>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <LegNumberField
          {...getFieldProps(FIELD_IDS.cruiseAltitude)}
          fieldId={FIELD_IDS.cruiseAltitude}
          label="Cruise altitude"
          format={CRUISE_ALTITUDE_FORMAT}
          value={leg.cruiseAltitudeFt}
          getChanges={cruiseAltitudeFt => ({ cruiseAltitudeFt })}
          style={!isLargeText && styles.field}
        />
        <LegNumberField
          {...getFieldProps(FIELD_IDS.fuelRate)}
          fieldId={FIELD_IDS.fuelRate}
          label="Own fuel rate"
          format={getFuelRateFormat(helicopter.units)}
          value={leg.fuelKgPerH ?? null}
          placeholder="–"
          getChanges={fuelKgPerH => ({ fuelKgPerH })}
          emptyChanges={{ fuelKgPerH: undefined }}
          style={!isLargeText && styles.field}
        />
      </View>
      <AppText preset="caption" color="textSecondary">
        {leg.fuelKgPerH === undefined
          ? `The rate is the flight manual's for ${flight.cruiseMode} cruise at this pressure altitude and ${formatTemperature(flight.oatC)}.`
          : "Your rate replaces the flight manual's, for the reserve too. Clear it to go back."}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACING.xs },
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
