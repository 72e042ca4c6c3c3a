import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AIRCRAFT_TYPE } from '../../lib/aircraft/aircraftType';
import type { Helicopter } from '../../lib/records/helicopter';
import { saveHelicopter } from '../../lib/store/helicopterActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { selectHelicopter } from '../../lib/store/selectors';
import { useAppStore } from '../../lib/store/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { useRecordForm } from './form/useRecordForm';
import { HelicopterFields } from './HelicopterFields';
import {
  createHelicopterValues,
  getHelicopterValues,
  helicopterFormSchema,
  type HelicopterValues,
} from './helicopterForm';
import { useDiscardGuard } from './useDiscardGuard';

export function HelicopterEditScreen({ navigation, route }: ScreenProps<'HelicopterEdit'>) {
  const { helicopterId } = route.params;
  const isNew = helicopterId === undefined;
  const store = useAppStore();
  const [initialValues] = useState(() => {
    const state = store.getState();
    const helicopter = selectHelicopter(state, helicopterId);
    return helicopter ? getHelicopterValues(helicopter) : createHelicopterValues(state.settings);
  });
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, submitForm } = useRecordForm<HelicopterValues, Helicopter>(
    helicopterFormSchema,
    initialValues,
    helicopter => runWithRetry(store, () => saveChanges(helicopter)),
  );
  const { isDirty, isSubmitting } = formState;
  const discardDialog = useDiscardGuard(isDirty && !isSaved);

  async function saveChanges(helicopter: Helicopter): Promise<void> {
    Keyboard.dismiss();
    if (isDirty) {
      await saveHelicopter(store, helicopter);
    }
    setIsSaved(true);
  }

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Helicopters');
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={isNew ? 'New helicopter' : 'Edit helicopter'}
          subtitle={AIRCRAFT_TYPE}
          onBack={navigation.goBack}
        >
          <Button
            label="Save"
            variant={isDirty ? 'primary' : 'tonal'}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </ScreenHeader>
      }
    >
      <HelicopterFields control={control} isNew={isNew} />
      {discardDialog}
    </Screen>
  );
}
