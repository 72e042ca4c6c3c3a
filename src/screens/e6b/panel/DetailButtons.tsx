import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/dialogs/Dialog';
import type { LegResult } from '../../../lib/records/leg';
import {
  FlightEvaluationContext,
  useFlightEvaluation,
} from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { FuelInputs } from './FuelInputs';
import { FuelResult } from './LegResults';
import { WindTriangle } from './WindTriangle';

/** Opens the parts of the panel for which a phone in portrait has no room. */
export function DetailButtons({ results }: { results: LegResult | null }) {
  const evaluation = useFlightEvaluation();
  const [openTitle, setOpenTitle] = useState<'Wind triangle' | 'Fuel rate' | null>(null);
  const closeDialog = () => setOpenTitle(null);

  return (
    <View style={styles.buttons}>
      <Button
        variant="text"
        icon="vector-triangle"
        label="Wind triangle"
        onPress={() => setOpenTitle('Wind triangle')}
        style={styles.button}
      />
      <Button
        variant="text"
        icon="gas-station-outline"
        label="Fuel rate"
        onPress={() => setOpenTitle('Fuel rate')}
        style={styles.button}
      />
      {openTitle && (
        <Dialog
          title={openTitle}
          onDismiss={closeDialog}
          actions={[{ label: 'Done', variant: 'primary', onPress: closeDialog }]}
        >
          <FlightEvaluationContext value={evaluation}>
            {openTitle === 'Wind triangle' ? (
              <WindTriangle results={results} isLarge />
            ) : (
              <>
                {evaluation.leg && <FuelResult results={results} />}
                <FuelInputs />
              </>
            )}
          </FlightEvaluationContext>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
