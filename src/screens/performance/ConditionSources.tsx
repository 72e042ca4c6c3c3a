import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../lib/theme/metrics';
import type { ForecastFill } from './useForecastFill';

interface ConditionSourcesProps {
  forecastFill: ForecastFill;
  onEditElevation: () => void;
}

/** The two buttons that set the sliders from other data. */
export function ConditionSources({ forecastFill, onEditElevation }: ConditionSourcesProps) {
  const { unavailableReason, isLoading, fillFromForecast } = forecastFill;
  return (
    <View style={styles.row}>
      <Button
        icon="image-filter-hdr-outline"
        label="Elevation + QNH"
        onPress={onEditElevation}
        style={styles.button}
      />
      <Button
        icon="weather-partly-cloudy"
        label="Fill from forecast"
        caption={isLoading ? 'Fetching…' : unavailableReason}
        isDisabled={unavailableReason !== undefined}
        isBusy={isLoading}
        onPress={fillFromForecast}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', gap: 6, paddingHorizontal: 6 },
});
