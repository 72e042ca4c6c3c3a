import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { continueWithoutStoredData, launchApp } from '../../lib/store/launchActions';
import { useAppStore } from '../../lib/store/useAppStore';

export function StorageErrorScreen() {
  const store = useAppStore();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="database-alert-outline"
          title="Your records could not be opened"
          message="The phone's storage did not answer. Nothing has been changed or deleted. Try again, or restart the phone."
          actions={[
            { label: 'Try again', onPress: () => launchApp(store) },
            { label: 'Continue without them', onPress: () => continueWithoutStoredData(store) },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}
