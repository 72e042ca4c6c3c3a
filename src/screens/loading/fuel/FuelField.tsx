import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import type { FlightNumberFieldProps } from '../../../components/flight/FlightNumberField';
import { selectHasInvalidEntry } from '../../../lib/store/selectors';
import { useAppState } from '../../../lib/store/useAppStore';
import { SPACING } from '../../../lib/theme/metrics';
import type { DisplayUnit } from '../../../lib/units/displayUnits';
import { getFuelFormat } from '../../../lib/weightBalance/fuelUnits';
import { LoadField, type LoadFieldLinks } from '../LoadField';

/** Fits "142.7 US gal". */
const CONTROL_WIDTH = 112;

interface FuelFieldProps<Measure extends string>
  extends LoadFieldLinks, Omit<FlightNumberFieldProps, 'format'> {
  /** The same quantity in other units. */
  caption: string;
  options: { value: Measure; unit: DisplayUnit }[];
  /** The unit of one of options. */
  unit: DisplayUnit;
  onMeasureChange: (measure: Measure) => void;
}

/** A fuel weight, typed in the unit that the pilot selects below it. */
export function FuelField<Measure extends string>({
  caption,
  options,
  unit,
  onMeasureChange,
  footer,
  ...fieldProps
}: FuelFieldProps<Measure>) {
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  return (
    <LoadField
      {...fieldProps}
      // A new field drops the typed text, which must not be shown beside another unit.
      key={unit.symbol}
      format={getFuelFormat(unit)}
      controlWidth={CONTROL_WIDTH}
      labelView={
        <>
          <AppText preset="label">{fieldProps.label}</AppText>
          <AppText preset="caption" color="textSecondary">
            {hasInvalidEntry ? '–' : caption}
          </AppText>
        </>
      }
      footer={
        <View style={styles.footer}>
          <SegmentedControl
            label={`Unit of ${fieldProps.label}`}
            options={options.map(option => ({ value: option.value, label: option.unit.symbol }))}
            value={options.find(option => option.unit === unit)?.value ?? null}
            onChange={onMeasureChange}
          />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: 6, paddingVertical: SPACING.xs } });
