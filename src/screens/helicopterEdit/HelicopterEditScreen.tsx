import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function HelicopterEditScreen({ navigation }: ScreenProps<'HelicopterEdit'>) {
  return <Screen header={<ScreenHeader title="HelicopterEdit" onBack={navigation.goBack} />} />;
}
