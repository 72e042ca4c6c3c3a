import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getCargoHook } from '../../lib/aircraft/stations';
import { useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { getLoadFormat } from '../../lib/units/numberFormats';
import { HOOK_FIELD_ID } from './fieldIds';
import { LoadField, type LoadFieldLinks } from './LoadField';
import { MaxLoadHint } from './MaxLoadHint';
import { RemovedLoadNotice } from './RemovedLoadNotice';

const LABEL = 'Hook load';

export function HookSection(fieldLinks: LoadFieldLinks) {
  const store = useAppStore();
  const { helicopter, flight } = useFlightEvaluation();
  const hook = getCargoHook(helicopter);
  const setHookLoad = (hookLoadKg: number) =>
    editActiveFlight(store, { hookLoadKg }, [HOOK_FIELD_ID]);

  const footer = hook ? (
    <MaxLoadHint
      target={{ kind: 'hook', hook }}
      unit={DISPLAY_UNITS[helicopter.units].weight}
      onApply={setHookLoad}
    />
  ) : (
    <RemovedLoadNotice
      text="This helicopter has no cargo hook"
      loadLabel={LABEL}
      onClear={() => setHookLoad(0)}
    />
  );

  return (
    <Section title="External load">
      <RowGroup>
        <LoadField
          {...fieldLinks}
          fieldId={HOOK_FIELD_ID}
          label={LABEL}
          format={getLoadFormat(helicopter.units)}
          value={flight.hookLoadKg}
          getChanges={hookLoadKg => ({ hookLoadKg: hookLoadKg ?? 0 })}
          footer={footer}
        />
      </RowGroup>
    </Section>
  );
}
