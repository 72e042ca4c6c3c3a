import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { FlightEvaluation } from '../../../lib/flight/evaluateFlight';
import {
  findBalancedLoading,
  needsBalancing,
  type BalancedLoading,
  type LoadingProposal,
} from '../../../lib/flight/solvers/findBalancedLoading';
import type { StationLoad } from '../../../lib/records/flight';
import { useAppStore } from '../../../lib/store/useAppStore';
import { editActiveFlight } from '../../../lib/store/workingCopyActions';
import type { PromptContent } from './Prompt';

/** Longer than the interval between the digits of one number. */
const SEARCH_DELAY_MS = 400;

const ZERO_FUEL_NOTE = 'No burn is entered, so this allows for an empty tank.';
const UNSOLVED_PROMPTS = {
  overweight: {
    title: 'Take weight off first',
    lines: ['No change of seats helps while a weight limit is exceeded.'],
  },
  noArrangement: {
    title: 'No arrangement works',
    lines: ['Neither three moves nor ballast bring it into limits. Change the load or the fuel.'],
  },
} satisfies Record<string, PromptContent>;

/** Searches once the edits pause, and never returns the result for an earlier evaluation. */
function useBalancedLoading(evaluation: FlightEvaluation, isEnabled: boolean) {
  const [search, setSearch] = useState<{
    evaluation: FlightEvaluation;
    result: BalancedLoading | null;
  } | null>(null);

  useEffect(() => {
    if (!isEnabled || !needsBalancing(evaluation)) {
      return undefined;
    }
    const timer = setTimeout(
      () => setSearch({ evaluation, result: findBalancedLoading(evaluation) }),
      SEARCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [evaluation, isEnabled]);

  return search?.evaluation === evaluation ? search.result : null;
}

function describeProposal({ instructions, mustRemoveBallast }: LoadingProposal) {
  return {
    lines: instructions.map((text, index) =>
      instructions.length > 1 ? `${index + 1}. ${text}` : text,
    ),
    caution: mustRemoveBallast ? 'Take it out once the passengers are off' : undefined,
  };
}

/** Offers the seating proposal. Once applied, it stays, with Undo, until a load changes. */
export function useProposalPrompt(
  evaluation: FlightEvaluation,
  isSearchEnabled: boolean,
): PromptContent | null {
  const store = useAppStore();
  const result = useBalancedLoading(evaluation, isSearchEnabled);
  const [applied, setApplied] = useState<{
    proposal: LoadingProposal;
    previousStations: StationLoad[];
  } | null>(null);
  const { stations, fuelBurnKg } = evaluation.flight;

  function applyProposal(proposal: LoadingProposal): void {
    setApplied({ proposal, previousStations: stations });
    editActiveFlight(store, { stations: proposal.stations });
  }

  function describeResult(balancedLoading: BalancedLoading) {
    if (balancedLoading.kind === 'overweight' || balancedLoading.kind === 'noArrangement') {
      return UNSOLVED_PROMPTS[balancedLoading.kind];
    }
    return {
      title: 'To bring the CG in',
      ...describeProposal(balancedLoading),
      action: { label: 'Apply', variant: 'primary', onPress: () => applyProposal(balancedLoading) },
    } satisfies PromptContent;
  }

  if (result) {
    const content = describeResult(result);
    const assumesZeroFuel = fuelBurnKg === 0 && result.kind !== 'overweight';
    return assumesZeroFuel ? { ...content, lines: [...content.lines, ZERO_FUEL_NOTE] } : content;
  }
  if (applied && isEqual(stations, applied.proposal.stations)) {
    return {
      title: 'Applied',
      ...describeProposal(applied.proposal),
      action: {
        label: 'Undo',
        onPress: () => editActiveFlight(store, { stations: applied.previousStations }),
      },
    };
  }
  return null;
}
