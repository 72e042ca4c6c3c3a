import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />} />;
}
