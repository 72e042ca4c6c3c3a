import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';

export function UnexpectedErrorScreen({ onRestart }: { onRestart: () => void }) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Your helicopters, flights and unsaved edits are safe."
          actions={[{ label: 'Restart', icon: 'restart', onPress: onRestart }]}
        />
      </ScrollContent>
    </Screen>
  );
}
