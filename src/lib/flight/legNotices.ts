import { describeFuelMargin } from './describeLowMargins';
import type { FlightEvaluation } from './evaluateFlight';
import { isViolation, LEG_FINDING_KINDS, type Finding, type FindingKind } from './finding';
import { describeFurtherNotices, type LimitSummary } from './limitSummary';

function getLegFindings({ findings }: FlightEvaluation): Finding[] {
  return findings.filter(({ kind }) => LEG_FINDING_KINDS.includes(kind));
}

/** Returns the cautions about the leg, and an amber fuel reserve. */
export function getLegCautions(
  evaluation: FlightEvaluation,
): { kind: FindingKind | 'lowReserve'; message: string }[] {
  const cautions = getLegFindings(evaluation).filter(finding => !isViolation(finding));
  const reserve = describeFuelMargin(evaluation);
  return reserve?.status === 'caution'
    ? [...cautions, { kind: 'lowReserve', message: reserve.message }]
    : cautions;
}

/**
 * Returns the verdict that the E6B pins: the leg's own violation, else the flight's first red
 * notice. Returns null when nothing is red.
 */
export function summarizeLegLimits(
  summary: LimitSummary,
  evaluation: FlightEvaluation,
): LimitSummary | null {
  const { notices } = summary;
  const [firstNotice] = notices;
  if (firstNotice?.status !== 'exceeded') {
    return null;
  }
  if (firstNotice.kind === 'invalidEntry') {
    return { headline: { ...summary.headline, detail: firstNotice.message }, notices };
  }
  const { message } = getLegFindings(evaluation).find(isViolation) ?? firstNotice;
  return {
    headline: { status: 'exceeded', message, detail: describeFurtherNotices(notices) },
    notices,
  };
}
