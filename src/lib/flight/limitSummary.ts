import type { InvalidEntries } from '../records/workingCopy';
import { formatWeight } from '../units/format';
import type { FlightEvaluation } from './evaluateFlight';
import { getLimitNotices, type LimitNotice } from './limitNotices';
import type { LimitStatus } from './limitStatus';

/** The verdict on a flight. */
export interface LimitSummary {
  headline: { status: LimitStatus; message: string; detail?: string };
  /** Everything that is not green, most severe first. A red headline repeats the first notice. */
  notices: LimitNotice[];
}

/** Returns "+2 more" for the notices after the first, or undefined when there are none. */
export function describeFurtherNotices(notices: LimitNotice[]): string | undefined {
  return notices.length > 1 ? `+${notices.length - 1} more` : undefined;
}

/** Returns null when every entry is valid. */
export function summarizeInvalidEntries(invalidEntries: InvalidEntries): LimitSummary | null {
  const entries = Object.values(invalidEntries);
  if (entries.length === 0) {
    return null;
  }
  return {
    headline: {
      status: 'exceeded',
      message:
        entries.length === 1
          ? 'An entry needs attention'
          : `${entries.length} entries need attention`,
    },
    notices: entries.map(({ label, message }) => ({
      kind: 'invalidEntry',
      status: 'exceeded',
      message: `${label}: ${message}`,
    })),
  };
}

/** With a hook load the OGE limit is a maximum too. */
function describeSpareWeight({ helicopter, weightBalance, performance }: FlightEvaluation): string {
  const { envelope, takeoff } = weightBalance.internal;
  const ogeLimit = performance.results.ogeMaxKg;
  const ogeMarginKg =
    weightBalance.attached && ogeLimit.kind !== 'outOfChart' ? ogeLimit.marginKg : Infinity;
  const marginKg = Math.min(envelope.maxWeightKg - takeoff.weightKg, ogeMarginKg);
  return `${formatWeight(marginKg, helicopter.units, 'down')} under max`;
}

export function summarizeLimits(evaluation: FlightEvaluation): LimitSummary {
  const notices = getLimitNotices(evaluation);
  // Out of chart, the maximum weight with a hook load is unknown, so it cannot be called in limits.
  const isMaxWeightUnknown =
    evaluation.flight.hookLoadKg > 0 &&
    evaluation.performance.results.ogeMaxKg.kind === 'outOfChart';
  const violation = notices.find(
    ({ kind }) => kind === 'violation' || (kind === 'outOfChart' && isMaxWeightUnknown),
  );
  if (violation) {
    return {
      headline: {
        status: 'exceeded',
        message: violation.message,
        detail: describeFurtherNotices(notices),
      },
      notices,
    };
  }
  if (evaluation.flight.hookLoadKg > 0 && !evaluation.flight.hasConfirmedConditions) {
    return {
      headline: { status: 'unknown', message: 'Confirm the conditions for the hook load' },
      notices,
    };
  }
  const detail = describeSpareWeight(evaluation);
  return { headline: { status: 'within', message: 'Weight and CG in limits', detail }, notices };
}
