import { createContext, useContext, useMemo } from 'react';
import { evaluateFlight, type FlightEvaluation } from '../flight/evaluateFlight';
import {
  summarizeInvalidEntries,
  summarizeLimits,
  type LimitSummary,
} from '../flight/limitSummary';
import { selectActiveFlight, selectActiveHelicopter } from './selectors';
import { useAppState } from './useAppStore';

/** Evaluates the active flight with its unsaved edits. Returns null when no flight is active. */
export function useActiveEvaluation(): FlightEvaluation | null {
  const helicopter = useAppState(selectActiveHelicopter);
  const flight = useAppState(selectActiveFlight);
  return useMemo(
    () => (helicopter && flight ? evaluateFlight(helicopter, flight) : null),
    [helicopter, flight],
  );
}

/** The navigator provides it to the four flight screens, so that an edit is evaluated once. */
export const FlightEvaluationContext = createContext<FlightEvaluation | null>(null);

export function useFlightEvaluation(): FlightEvaluation {
  const evaluation = useContext(FlightEvaluationContext);
  if (!evaluation) {
    throw new Error('useFlightEvaluation was called outside a flight screen');
  }
  return evaluation;
}

/** An invalid entry replaces the verdict, because evaluation still holds that field's last value. */
export function useLimitSummary(evaluation: FlightEvaluation): LimitSummary {
  const invalidEntries = useAppState(state => state.workingCopy.invalidEntries);
  return summarizeInvalidEntries(invalidEntries) ?? summarizeLimits(evaluation);
}
