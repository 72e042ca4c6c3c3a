import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useRecordExport } from '../../components/dataExport/useRecordExport';
import { EmptyState } from '../../components/EmptyState';
import { useFlightSwitch } from '../../components/flight/useFlightSwitch';
import { IconButton } from '../../components/IconButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { COLUMN_STYLE } from '../../components/layout/ScrollContent';
import { RowActionsDialog } from '../../components/lists/RowActionsDialog';
import { AIRCRAFT_TYPE } from '../../lib/aircraft/aircraftType';
import type { Helicopter } from '../../lib/records/helicopter';
import { addNewFlight } from '../../lib/store/flightActions';
import { activateHelicopter } from '../../lib/store/helicopterActions';
import { selectActiveHelicopter } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { SPACING } from '../../lib/theme/metrics';
import { formatWeight } from '../../lib/units/format';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteHelicopterDialog } from './DeleteHelicopterDialog';
import { HelicopterRow } from './HelicopterRow';

interface OpenDialog {
  kind: 'actions' | 'delete';
  helicopter: Helicopter;
}

export function HelicoptersScreen({ navigation }: ScreenProps<'Helicopters'>) {
  const store = useAppStore();
  const helicopters = useAppState(state => state.helicopters);
  const activeHelicopter = useAppState(selectActiveHelicopter);
  const { requestSwitch, unsavedEditsDialog } = useFlightSwitch();
  const { exportHelicopter, exportDialog } = useRecordExport();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  const openEditor = (helicopterId?: string) =>
    navigation.navigate('HelicopterEdit', { helicopterId });

  function openNewFlight(): void {
    requestSwitch(async () => {
      await addNewFlight(store);
      navigation.replace('Loading');
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Helicopters" subtitle={AIRCRAFT_TYPE} onBack={navigation.goBack}>
          <IconButton
            icon="plus"
            label="Add helicopter"
            fill="primaryContainer"
            onPress={openEditor}
          />
        </ScreenHeader>
      }
    >
      <FlatList
        data={sortBy(helicopters, [({ registration }) => registration.toUpperCase(), 'createdAt'])}
        keyExtractor={helicopter => helicopter.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: helicopter }) => (
          <HelicopterRow
            helicopter={helicopter}
            isActive={helicopter === activeHelicopter}
            onActivate={() => requestSwitch(() => activateHelicopter(store, helicopter.id))}
            onEdit={() => openEditor(helicopter.id)}
            onShowActions={() => setDialog({ kind: 'actions', helicopter })}
            onDelete={() => setDialog({ kind: 'delete', helicopter })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="helicopter"
            title="No helicopters yet"
            message="Add one from its weighing record to start planning flights."
            actions={[{ label: 'Create helicopter', icon: 'plus', onPress: openEditor }]}
          />
        }
      />
      {helicopters.length > 0 && (
        <ActionBar
          actions={[
            {
              label: 'New flight',
              caption: activeHelicopter
                ? `in ${activeHelicopter.registration}`
                : 'Tap a helicopter first',
              icon: 'plus',
              variant: 'primary',
              isDisabled: !activeHelicopter,
              onPress: openNewFlight,
            },
          ]}
        />
      )}
      {dialog?.kind === 'actions' && (
        <RowActionsDialog
          title={dialog.helicopter.registration}
          message={`Empty ${formatWeight(dialog.helicopter.basicEmptyWeightKg, dialog.helicopter.units)}`}
          actions={[
            {
              label: 'Edit',
              icon: 'pencil-outline',
              onPress: () => openEditor(dialog.helicopter.id),
            },
            {
              label: 'Send by email',
              icon: 'email-outline',
              onPress: () => exportHelicopter(dialog.helicopter),
            },
          ]}
          onDelete={() => setDialog({ ...dialog, kind: 'delete' })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'delete' && (
        <DeleteHelicopterDialog
          helicopter={dialog.helicopter}
          onShowFlights={() => {
            closeDialog();
            navigation.navigate('Flights', { helicopterId: dialog.helicopter.id });
          }}
          onClose={closeDialog}
        />
      )}
      {unsavedEditsDialog}
      {exportDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.md } });
