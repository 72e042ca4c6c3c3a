import { uniq } from 'es-toolkit';
import { describeOutOfChart } from '../performance/outOfChart';
import { describeLowMargins } from './describeLowMargins';
import type { FlightEvaluation } from './evaluateFlight';
import { isViolation, type Finding } from './finding';
import type { LimitStatus } from './limitStatus';

/** One line of the verdict. */
export interface LimitNotice {
  kind:
    'invalidEntry' | 'violation' | 'outOfChart' | 'margin' | 'caution' | 'unconfirmedConditions';
  status: LimitStatus;
  message: string;
}

const STATUS_ORDER: LimitStatus[] = ['exceeded', 'caution', 'unknown'];

export function isBlockingCheck({ kind }: LimitNotice): boolean {
  return kind !== 'margin' && kind !== 'caution';
}

function createFindingNotice(finding: Finding): LimitNotice {
  return {
    kind: finding.severity,
    status: isViolation(finding) ? 'exceeded' : 'caution',
    message: finding.message,
  };
}

function getOutOfChartNotices({ performance, helicopter }: FlightEvaluation): LimitNotice[] {
  const reasons = Object.values(performance.results).flatMap(result =>
    result.kind === 'outOfChart' ? [describeOutOfChart(result.reason, helicopter.units)] : [],
  );
  return uniq(reasons).map(reason => ({
    kind: 'outOfChart',
    status: 'exceeded',
    message: `Out of chart. ${reason}`,
  }));
}

/** Returns everything about the flight that is not green, most severe first. */
export function getLimitNotices(evaluation: FlightEvaluation): LimitNotice[] {
  const notices: LimitNotice[] = [
    ...evaluation.findings.map(createFindingNotice),
    ...getOutOfChartNotices(evaluation),
    ...describeLowMargins(evaluation).map(margin => ({ kind: 'margin' as const, ...margin })),
  ];
  if (!evaluation.flight.hasConfirmedConditions) {
    notices.push({
      kind: 'unconfirmedConditions',
      status: 'unknown',
      message: 'Hover conditions not confirmed',
    });
  }
  return STATUS_ORDER.flatMap(status => notices.filter(notice => notice.status === status));
}
