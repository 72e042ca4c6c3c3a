import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { FlightScreenName } from '../../components/flight/flightScreens';
import { useFlightSwitch } from '../../components/flight/useFlightSwitch';
import { IconButton } from '../../components/IconButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { APP_NAME } from '../../lib/appInfo';
import { addNewFlight, duplicateActiveFlight } from '../../lib/store/flightActions';
import { selectActiveHelicopter } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { useActiveEvaluation } from '../../lib/store/useFlightEvaluation';
import { formatNumber } from '../../lib/units/format';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveFlightHeading } from './ActiveFlightHeading';
import { FlightHeading } from './FlightHeading';
import { FlightTiles } from './FlightTiles';
import { HelicopterCard } from './HelicopterCard';
import { HomeNotices } from './HomeNotices';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const store = useAppStore();
  const helicopter = useAppState(selectActiveHelicopter);
  const helicopterCount = useAppState(state => state.helicopters.length);
  const flightCount = useAppState(state => state.flightCount);
  const evaluation = useActiveEvaluation();
  const { isPhoneLandscape } = useLayoutClass();
  const { requestSwitch, unsavedEditsDialog } = useFlightSwitch();

  function openNewFlight(screenName: FlightScreenName): void {
    requestSwitch(async () => {
      await addNewFlight(store);
      navigation.navigate(screenName);
    });
  }

  function openDuplicate(): void {
    requestSwitch(async () => {
      await duplicateActiveFlight(store);
      navigation.navigate('Loading');
    });
  }

  const duplicateAction: ButtonProps = {
    label: 'Duplicate',
    icon: 'content-copy',
    onPress: openDuplicate,
  };
  const newFlightAction: ButtonProps = {
    label: 'New flight',
    icon: 'plus',
    variant: 'primary',
    onPress: () => openNewFlight('Loading'),
  };

  // In landscape it follows the tiles, so that their warnings are in view without scrolling.
  const helicopterCard = (
    <HelicopterCard helicopter={helicopter} onPress={() => navigation.navigate('Helicopters')} />
  );

  return (
    <Screen>
      <ScrollContent>
        <View style={styles.titleRow}>
          <AppText role="heading" preset="result">
            {APP_NAME}
          </AppText>
          <IconButton
            icon="cog-outline"
            label="Settings"
            color="text"
            fill="surface"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <UnreadableRecordsNotice onOpenSettings={() => navigation.navigate('Settings')} />
        {helicopterCount === 0 ? (
          <EmptyState
            icon="helicopter"
            title="Create a helicopter to begin"
            message="You need its registration, and the empty weight and arm from its weighing record."
            actions={[
              {
                label: 'Create helicopter',
                icon: 'plus',
                onPress: () => navigation.navigate('HelicopterEdit', {}),
              },
              { label: 'Import in Settings', onPress: () => navigation.navigate('Settings') },
            ]}
          />
        ) : (
          <>
            {!isPhoneLandscape && helicopterCard}
            {evaluation && (
              <>
                <ActiveFlightHeading evaluation={evaluation} />
                <FlightTiles
                  evaluation={evaluation}
                  onOpen={screenName => navigation.navigate(screenName)}
                />
                <HomeNotices evaluation={evaluation} />
              </>
            )}
            {helicopter && !evaluation && (
              <>
                <FlightHeading
                  caption="Tap a tile to start one"
                  title={flightCount === 0 ? 'No flight yet' : 'No active flight'}
                />
                <FlightTiles evaluation={null} onOpen={openNewFlight} />
              </>
            )}
            {isPhoneLandscape && helicopterCard}
            <RowGroup>
              <LinkRow
                icon="format-list-bulleted"
                label="Flights"
                valueText={formatNumber(flightCount)}
                onPress={() => navigation.navigate('Flights')}
              />
              <LinkRow
                icon="helicopter"
                label="Helicopters"
                valueText={formatNumber(helicopterCount)}
                onPress={() => navigation.navigate('Helicopters')}
              />
            </RowGroup>
          </>
        )}
      </ScrollContent>
      {helicopter && (
        <ActionBar actions={evaluation ? [duplicateAction, newFlightAction] : [newFlightAction]} />
      )}
      {unsavedEditsDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
