import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { NumberField } from '../../components/fields/NumberField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { Figure } from '../../components/Figure';
import { StatusText } from '../../components/status/StatusText';
import {
  getSiteAltitude,
  QNH_FORMATS,
  type QnhUnit,
  type SiteAltitude,
} from '../../lib/performance/siteAltitude';
import type { Units } from '../../lib/records/fieldSchemas';
import { PRESSURE_ALTITUDE_RANGE_FT } from '../../lib/records/ranges';
import { formatAltitude, formatNumber } from '../../lib/units/format';
import { ALTITUDE_FORMAT } from '../../lib/units/numberFormats';
import { isInvalidNumber, parseNumberInput, type NumberInput } from '../../lib/units/numberInput';
import { useSetConditions } from './useSetConditions';

const ELEVATION_FORMAT = { ...ALTITUDE_FORMAT, emptyValue: null };
const FIELD_IDS = ['elevation', 'qnh'];
const QNH_UNIT_OPTIONS = [
  { value: 'hPa', label: 'hPa' },
  { value: 'inHg', label: 'inHg' },
] as const;

function AltitudePreview({ altitude }: { altitude: SiteAltitude | null }) {
  return (
    <View accessible>
      <AppText preset="caption" color="textSecondary">
        Pressure altitude
      </AppText>
      <Figure
        text={altitude ? formatNumber(altitude.pressureAltitudeFt, 0, 'up') : '—'}
        unit="ft"
      />
      {altitude?.sliderAltitudeFt === null && (
        <StatusText
          status="exceeded"
          text={`Out of chart: above ${formatAltitude(PRESSURE_ALTITUDE_RANGE_FT.max)}`}
        />
      )}
    </View>
  );
}

/** Sets the pressure altitude from a site's elevation and QNH. */
export function ElevationDialog({ units, onClose }: { units: Units; onClose: () => void }) {
  const setConditions = useSetConditions();
  const { getFieldProps } = useFieldSequence(FIELD_IDS);
  const [elevationFt, setElevationFt] = useState<NumberInput>(null);
  const [qnhHpa, setQnhHpa] = useState<NumberInput>(null);
  const [qnhUnit, setQnhUnit] = useState<QnhUnit>(units === 'metric' ? 'hPa' : 'inHg');
  const altitude =
    typeof elevationFt === 'number' && typeof qnhHpa === 'number'
      ? getSiteAltitude({ elevationFt, qnhHpa })
      : null;
  const sliderAltitudeFt = altitude?.sliderAltitudeFt ?? null;

  /** Text that was out of range, such as 29.92 hPa, is read again in the new unit. */
  function changeQnhUnit(unit: QnhUnit): void {
    setQnhUnit(unit);
    if (isInvalidNumber(qnhHpa)) {
      setQnhHpa(parseNumberInput(qnhHpa.text, QNH_FORMATS[unit]));
    }
  }

  function submitAltitude(): void {
    if (sliderAltitudeFt !== null) {
      setConditions({ pressureAltitudeFt: sliderAltitudeFt });
      onClose();
    }
  }

  return (
    <FormDialog
      title="Elevation + QNH"
      submitAction={{
        label: sliderAltitudeFt === null ? 'Set' : `Set ${formatAltitude(sliderAltitudeFt)}`,

        isDisabled: sliderAltitudeFt === null,
        onPress: submitAltitude,
      }}
      onCancel={onClose}
    >
      <NumberField
        autoFocus
        label="Site elevation"
        format={ELEVATION_FORMAT}
        value={elevationFt}
        onChange={setElevationFt}
        {...getFieldProps('elevation')}
      />
      {/* The key discards the text that was typed in the other unit. */}
      <NumberField
        key={qnhUnit}
        label="QNH"
        format={QNH_FORMATS[qnhUnit]}
        value={qnhHpa}
        onChange={setQnhHpa}
        {...getFieldProps('qnh')}
      />
      <SegmentedControl
        label="QNH unit"
        options={QNH_UNIT_OPTIONS}
        value={qnhUnit}
        onChange={changeQnhUnit}
      />
      <AltitudePreview altitude={altitude} />
    </FormDialog>
  );
}
