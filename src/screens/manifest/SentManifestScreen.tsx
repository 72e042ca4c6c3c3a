import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function SentManifestScreen({ navigation }: ScreenProps<'SentManifest'>) {
  return <Screen header={<ScreenHeader title="SentManifest" onBack={navigation.goBack} />} />;
}
