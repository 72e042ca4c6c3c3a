import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import {
  HEATING_ON,
  HIGH_ELECTRICAL_LOAD,
  SAND_FILTER_OPERATING,
} from '../../lib/aircraft/penalties';
import { CRUISE_MODE_LABELS } from '../../lib/performance/fuelConsumption';
import type { Units } from '../../lib/records/fieldSchemas';
import type { CruiseMode } from '../../lib/records/flight';
import { useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { SPACING } from '../../lib/theme/metrics';
import { formatNumber, formatWeight } from '../../lib/units/format';
import { TimeToHoverField } from './TimeToHoverField';

const CRUISE_OPTIONS = [
  { value: 'fast', label: CRUISE_MODE_LABELS.fast },
  { value: 'recommended', label: CRUISE_MODE_LABELS.recommended },
] as const;

/** By the name of the Flight field that switches each on. */
const PENALTIES = {
  hasHighElectricalLoad: HIGH_ELECTRICAL_LOAD,
  isSandFilterOperating: SAND_FILTER_OPERATING,
  isHeatingOn: HEATING_ON,
};

interface PenaltySwitchProps {
  name: keyof typeof PENALTIES;
  value: boolean;
  units: Units;
  cruiseMode: CruiseMode;
}

const PenaltySwitch = memo(({ name, value, units, cruiseMode }: PenaltySwitchProps) => {
  const store = useAppStore();
  const { label, hoverWeightKg, climbFpm, fuelPercent } = PENALTIES[name];
  const hoverCost =
    hoverWeightKg > 0 ? `Hover ${formatWeight(-hoverWeightKg, units)}` : 'Not in the hover';
  return (
    <SwitchRow
      label={label}
      caption={`${hoverCost} · ${formatNumber(-climbFpm)} ft/min · fuel +${fuelPercent[cruiseMode]}%`}
      value={value}
      onChange={isOn => editActiveFlight(store, { [name]: isOn })}
    />
  );
});

export function FlightOptions() {
  const store = useAppStore();
  const { helicopter, flight } = useFlightEvaluation();
  const penaltyNames = compact([
    'hasHighElectricalLoad',
    helicopter.airIntake === 'sandFilter' && 'isSandFilterOperating',
    'isHeatingOn',
  ] as const);

  return (
    <Section title="Options">
      <RowGroup>
        <TimeToHoverField />
        <ChoiceField
          label="Cruise"
          options={CRUISE_OPTIONS}
          value={flight.cruiseMode}
          onChange={cruiseMode => editActiveFlight(store, { cruiseMode })}
          style={styles.cruise}
        />
        {penaltyNames.map(name => (
          <PenaltySwitch
            key={name}
            name={name}
            value={flight[name]}
            units={helicopter.units}
            cruiseMode={flight.cruiseMode}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  cruise: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
