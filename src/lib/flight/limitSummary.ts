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

export function summarizeLimits(evaluation: FlightEvaluation): LimitSummary {
  const notices = getLimitNotices(evaluation);
  const violation = notices.find(notice => notice.kind === 'violation');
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
  const { internal, attached } = evaluation.weightBalance;
  const marginKg = Math.min(
    ...[internal, attached ?? internal].map(
      ({ envelope, takeoff }) => envelope.maxWeightKg - takeoff.weightKg,
    ),
  );
  const detail = `${formatWeight(marginKg, evaluation.helicopter.units, 'down')} under max`;
  return { headline: { status: 'within', message: 'Weight and CG in limits', detail }, notices };
}
