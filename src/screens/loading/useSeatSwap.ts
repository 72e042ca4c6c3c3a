import { useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { Helicopter } from '../../lib/records/helicopter';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { applyMove, type LoadMove } from '../../lib/weightBalance/loadMoves';
import { getFieldStationId } from './fieldIds';

/** A swap in two taps: the first selects a seat, the second exchanges the two occupants. */
export interface SeatSwap {
  /** False while an entry is invalid, since a swap would move that field's last valid weight. */
  isAvailable: boolean;
  isActive: boolean;
  selectedFieldId: string | null;
  startSwap: () => void;
  cancelSwap: () => void;
  selectSeat: (fieldId: string) => void;
}

export function useSeatSwap(helicopter: Helicopter): SeatSwap {
  const store = useAppStore();
  const isAvailable = !useAppState(selectHasInvalidEntry);
  const [selection, setSelection] = useState<{ fieldId: string | null } | null>(null);

  return useMemo(() => {
    const selectedFieldId = selection?.fieldId ?? null;

    function swapOccupants(fromFieldId: string, toFieldId: string): void {
      const move: LoadMove = {
        kind: 'swap',
        fromStationId: getFieldStationId(fromFieldId),
        toStationId: getFieldStationId(toFieldId),
      };
      editActiveFlight(store, flight => ({ stations: applyMove(helicopter, flight, move) }), [
        fromFieldId,
        toFieldId,
      ]);
      AccessibilityInfo.announceForAccessibility('Seats swapped');
    }

    function startSwap(fieldId: string | null): void {
      Keyboard.dismiss();
      setSelection({ fieldId });
    }

    function selectSeat(fieldId: string): void {
      if (selectedFieldId === null) {
        startSwap(fieldId);
        return;
      }
      if (fieldId !== selectedFieldId) {
        swapOccupants(selectedFieldId, fieldId);
      }
      setSelection(null);
    }

    return {
      isAvailable,
      isActive: selection !== null,
      selectedFieldId,
      startSwap: () => startSwap(null),
      cancelSwap: () => setSelection(null),
      selectSeat,
    };
  }, [helicopter, isAvailable, selection, store]);
}
