import { Card } from '../../../components/Card';
import { useAppState, useAppStore } from '../../../lib/store/useAppStore';
import { editActiveFlight } from '../../../lib/store/workingCopyActions';
import { isStationFieldId } from '../fieldIds';
import { RemovedLoadNotice } from '../RemovedLoadNotice';

/** Invalid text on an empty station that the helicopter has since lost, and that has no row. */
export function OrphanedEntries({ visibleFieldIds }: { visibleFieldIds: string[] }) {
  const store = useAppStore();
  const invalidEntries = useAppState(state => state.workingCopy.invalidEntries);
  return Object.entries(invalidEntries)
    .filter(([fieldId]) => isStationFieldId(fieldId) && !visibleFieldIds.includes(fieldId))
    .map(([fieldId, { label, text }]) => (
      <Card key={fieldId}>
        <RemovedLoadNotice
          text={`“${text}” was entered for ${label}, which is no longer on this helicopter`}
          loadLabel={label}
          onClear={() => editActiveFlight(store, {}, [fieldId])}
        />
      </Card>
    ));
}
