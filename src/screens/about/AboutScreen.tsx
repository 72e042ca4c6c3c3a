import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />} />;
}
