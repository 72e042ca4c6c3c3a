import { compact } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRecordExport } from '../../components/dataExport/useRecordExport';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { buildFlightList } from '../../lib/flightList/flightList';
import { searchFlights } from '../../lib/flightList/searchFlights';
import { selectActiveHelicopter, selectHelicopter } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useStoredFlights } from '../../lib/store/useStoredFlights';
import { formatCount, formatNumber } from '../../lib/units/format';
import type { ScreenProps } from '../../navigation/routes';
import { FlightDialog, type FlightDialogState } from './FlightDialog';
import { FlightList } from './FlightList';
import { FlightListSkeleton } from './FlightListSkeleton';
import { FlightsHeader } from './FlightsHeader';
import { SearchField } from './SearchField';
import { useFlightOpening } from './useFlightOpening';

/** Returns "48 flights" or "3 of 48 flights". */
function describeCount(matchCount: number, totalCount: number): string {
  const totalText = formatCount(totalCount, 'flight');
  return matchCount === totalCount ? totalText : `${formatNumber(matchCount)} of ${totalText}`;
}

export function FlightsScreen({ navigation, route }: ScreenProps<'Flights'>) {
  const helicopters = useAppState(state => state.helicopters);
  const activeHelicopter = useAppState(selectActiveHelicopter);
  const filterHelicopter = useAppState(state =>
    selectHelicopter(state, route.params?.helicopterId),
  );
  const { status, flights, retryRead } = useStoredFlights();
  const { openFlight, openDuplicate, openNewFlight, unsavedEditsDialog } = useFlightOpening(() =>
    navigation.navigate('Loading'),
  );
  const { exportFlight, exportDialog } = useRecordExport();
  const [dialogState, setDialogState] = useState<FlightDialogState | null>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const entries = useMemo(() => {
    const listedFlights = filterHelicopter
      ? flights.filter(flight => flight.helicopterId === filterHelicopter.id)
      : flights;
    return buildFlightList(listedFlights, helicopters);
  }, [flights, helicopters, filterHelicopter]);
  const matches = useMemo(
    () => searchFlights(entries, deferredQuery, new Date()),
    [entries, deferredQuery],
  );

  function renderEmptyState() {
    if (status === 'loading') {
      return <FlightListSkeleton />;
    }
    if (status === 'failed') {
      return (
        <EmptyState
          icon="database-alert-outline"
          title="Could not read your flights"
          message="Nothing has been changed or deleted. Try again, or restart the phone."
          actions={[{ label: 'Try again', onPress: retryRead }]}
        />
      );
    }
    if (entries.length > 0) {
      return (
        <EmptyState
          icon="magnify"
          title="No flight matches"
          message="Try part of a name, a registration, or a date such as 14 Jul."
          actions={[{ label: 'Clear search', variant: 'tonal', onPress: () => setQuery('') }]}
        />
      );
    }
    if (filterHelicopter) {
      return (
        <EmptyState
          icon="helicopter"
          title={`${filterHelicopter.registration} has no flights`}
          message="It can now be deleted."
          actions={[{ label: 'Back to Helicopters', onPress: navigation.goBack }]}
        />
      );
    }
    return (
      <EmptyState
        icon="format-list-bulleted"
        title="No flights yet"
        message="Every flight that you plan is kept here, to open or duplicate."
        actions={[
          activeHelicopter
            ? { label: 'New flight', icon: 'plus', onPress: openNewFlight }
            : { label: 'Choose a helicopter', onPress: () => navigation.replace('Helicopters') },
        ]}
      />
    );
  }

  return (
    <Screen
      header={
        <FlightsHeader
          title={compact(['Flights', filterHelicopter?.registration]).join(' in ')}
          subtitle={entries.length > 0 ? describeCount(matches.length, entries.length) : undefined}
          searchField={
            (status === 'loading' || entries.length > 0) && (
              <SearchField query={query} onChange={setQuery} />
            )
          }
          onBack={navigation.goBack}
        />
      }
    >
      <FlightList
        entries={matches}
        query={deferredQuery}
        header={<UnreadableRecordsNotice onOpenSettings={() => navigation.navigate('Settings')} />}
        emptyState={renderEmptyState()}
        onOpen={openFlight}
        onShowDialog={setDialogState}
      />
      {dialogState && (
        <FlightDialog
          state={dialogState}
          onStateChange={setDialogState}
          onOpen={openFlight}
          onDuplicate={openDuplicate}
          onSend={exportFlight}
        />
      )}
      {unsavedEditsDialog}
      {exportDialog}
    </Screen>
  );
}
