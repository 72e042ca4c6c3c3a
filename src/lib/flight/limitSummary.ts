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

/** With a hook load the OGE limit is a maximum too, so the amount needs confirmed conditions. */
function describeSpareWeight({
  helicopter,
  flight,
  weightBalance,
  performance,
}: FlightEvaluation): string | undefined {
  const { envelope, takeoff } = weightBalance.internal;
  const internalMarginKg = envelope.maxWeightKg - takeoff.weightKg;
  const describeMargin = (marginKg: number) =>
    `${formatWeight(marginKg, helicopter.units, 'down')} under max`;
  if (!weightBalance.attached) {
    return describeMargin(internalMarginKg);
  }
  const ogeLimit = performance.results.ogeMaxKg;
  return flight.hasConfirmedConditions && ogeLimit.kind !== 'outOfChart'
    ? describeMargin(Math.min(internalMarginKg, ogeLimit.marginKg))
    : undefined;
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
  const detail = describeSpareWeight(evaluation);
  return { headline: { status: 'within', message: 'Weight and CG in limits', detail }, notices };
}
