import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function HelicoptersScreen({ navigation }: ScreenProps<'Helicopters'>) {
  return <Screen header={<ScreenHeader title="Helicopters" onBack={navigation.goBack} />} />;
}
