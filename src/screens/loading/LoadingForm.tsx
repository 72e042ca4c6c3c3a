import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { useFieldSequence } from '../../components/fields/useFieldSequence';
import { SplitContent } from '../../components/layout/SplitContent';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAppState } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { BURN_FIELD_ID } from '../../lib/store/useLegFuelAction';
import type { LoadedStation } from '../../lib/weightBalance/loadedStations';
import { CabinPlan } from './cabin/CabinPlan';
import { DisclosureRow } from './DisclosureRow';
import { EquipmentSection } from './EquipmentSection';
import { FUEL_FIELD_ID, getStationFieldId, HOOK_FIELD_ID } from './fieldIds';
import { BurnRow } from './fuel/BurnRow';
import { LandingFuelRow } from './fuel/LandingFuelRow';
import { TakeoffFuelRow } from './fuel/TakeoffFuelRow';
import { HookSection } from './HookSection';
import { HoverSection } from './HoverSection';
import type { LoadFieldLinks } from './LoadField';
import { MomentTable } from './MomentTable';
import { groupStations } from './stations/groupStations';
import { OrphanedEntries } from './stations/OrphanedEntries';
import { StationRow } from './stations/StationRow';
import { TotalsCard } from './totals/TotalsCard';
import type { RotationActions } from './useNextRotation';
import type { NoticeActions } from './useNoticeActions';
import type { SeatSwap } from './useSeatSwap';

interface LoadingFormProps {
  seatSwap: SeatSwap;
  actions: NoticeActions & RotationActions;
}

/** The scrolling content: the results and the cabin plan, then every input. */
export function LoadingForm({ seatSwap, actions }: LoadingFormProps) {
  const { helicopter, flight, weightBalance } = useFlightEvaluation();
  const invalidEntries = useAppState(state => state.workingCopy.invalidEntries);
  const [activeFieldId, setActiveFieldId] = useState<string | null>(null);
  const [areFloorsUnfolded, setAreFloorsUnfolded] = useState(false);

  const { seats, cargo, hasFoldedFloor } = groupStations(weightBalance.stations, {
    areFloorsUnfolded,
    pinnedFieldIds: [activeFieldId, ...Object.keys(invalidEntries)],
  });
  const hasHookRow =
    helicopter.cargoHook !== 'none' || flight.hookLoadKg > 0 || HOOK_FIELD_ID in invalidEntries;
  const fieldIds = [...seats, ...cargo]
    .map(getStationFieldId)
    .concat(FUEL_FIELD_ID, BURN_FIELD_ID, hasHookRow ? HOOK_FIELD_ID : []);
  const fieldSequence = useFieldSequence(fieldIds);

  const handleFocus = useCallback(
    (fieldId: string) => {
      setActiveFieldId(fieldId);
      seatSwap.cancelSwap();
    },
    [seatSwap],
  );
  const fieldLinks: LoadFieldLinks = { fieldSequence, onFocus: handleFocus };

  const renderStationRow = (station: LoadedStation) => (
    <StationRow
      key={station.stationId}
      {...fieldLinks}
      station={station}
      helicopter={helicopter}
      isActive={getStationFieldId(station) === activeFieldId}
      seatSwap={seatSwap}
    />
  );

  const results = (
    <>
      <TotalsCard />
      <CabinPlan seatSwap={seatSwap} onFocusField={fieldSequence.focusField} />
    </>
  );

  const inputs = (
    <>
      <RowGroup>{seats.map(renderStationRow)}</RowGroup>
      <Section title="Baggage and freight">
        <RowGroup>
          {cargo.map(renderStationRow)}
          {hasFoldedFloor && (
            <DisclosureRow label="Cabin floor" isExpanded={false} onChange={setAreFloorsUnfolded} />
          )}
        </RowGroup>
      </Section>
      <OrphanedEntries visibleFieldIds={fieldIds} />
      <Section title="Fuel">
        <RowGroup>
          <TakeoffFuelRow {...fieldLinks} refuelAction={actions.refuelAction} />
          <BurnRow {...fieldLinks} legFuelAction={actions.legFuelAction} />
          <LandingFuelRow />
        </RowGroup>
      </Section>
      {hasHookRow && <HookSection {...fieldLinks} />}
      <HoverSection confirmAction={actions.confirmAction} />
      {weightBalance.equipment.length > 0 && (
        <EquipmentSection equipment={weightBalance.equipment} units={helicopter.units} />
      )}
      <MomentTable />
      <Section
        title="After this flight"
        footnote="A new flight with the same pilot, equipment, conditions and leg, and the landing fuel."
      >
        <Button {...actions.nextRotationAction} size="large" />
      </Section>
    </>
  );

  return <SplitContent leading={results} trailing={inputs} />;
}
