import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function FlightsScreen({ navigation }: ScreenProps<'Flights'>) {
  return <Screen header={<ScreenHeader title="Flights" onBack={navigation.goBack} />} />;
}
