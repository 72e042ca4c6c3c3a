import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import type { FlightScreenName } from '../components/flight/flightScreens';
import { IconButton } from '../components/IconButton';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { useShowMessage } from '../components/MessageProvider';
import { describeCheckResult } from '../lib/flight/flightStatus';
import { saveActiveFlight } from '../lib/store/flightActions';
import { runWithRetry } from '../lib/store/runWithRetry';
import { selectHasInvalidEntry, selectHasUnsavedEdits } from '../lib/store/selectors';
import { useAppState, useAppStore } from '../lib/store/useAppStore';
import { discardEdits, editActiveFlight } from '../lib/store/workingCopyActions';

interface FlightHeaderProps {
  screenName: FlightScreenName;
  subtitle: string;
}

/** Saves or discards the working copy. */
export const FlightHeader = memo(({ screenName, subtitle }: FlightHeaderProps) => {
  const navigation = useNavigation();
  const store = useAppStore();
  const showMessage = useShowMessage();
  const hasUnsavedEdits = useAppState(selectHasUnsavedEdits);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveFlight(): Promise<void> {
    Keyboard.dismiss();
    if (screenName === 'Performance' && !selectHasInvalidEntry(store.getState())) {
      editActiveFlight(store, { hasConfirmedConditions: true });
    }
    const result = await saveActiveFlight(store);
    showMessage(
      result.kind === 'saved'
        ? describeCheckResult(result.helicopter, result.flight)
        : 'Not saved: an entry needs attention',
    );
  }

  return (
    <ScreenHeader title={screenName} subtitle={subtitle} onBack={navigation.goBack}>
      {hasUnsavedEdits && (
        <IconButton
          icon="undo-variant"
          label="Discard edits"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      )}
      <Button
        label="Save"
        variant={hasUnsavedEdits ? 'primary' : 'tonal'}
        onPress={() => runWithRetry(store, saveFlight)}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your edits?"
          message="Loading, conditions and the leg go back to how they were last saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirmingDiscard(false)}
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            discardEdits(store);
          }}
        />
      )}
    </ScreenHeader>
  );
});
