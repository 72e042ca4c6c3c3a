import type { FlightScreenName } from '../../components/flight/flightScreens';
import { describeResults } from '../../lib/flight/describeResults';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { isViolation } from '../../lib/flight/finding';
import { hasFinding } from '../../lib/flight/hasFinding';
import { getUnconfirmedStatus, type LimitStatus } from '../../lib/flight/limitStatus';
import { getLoadCases } from '../../lib/flight/loadCases';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatBearing, formatCount, formatNumber, formatValue } from '../../lib/units/format';

export interface TileSummary {
  figure?: { text: string; unit: string };
  caption: string;
  /** When set, the caption is shown as a status chip. */
  status?: LimitStatus;
}

export type TileSummaries = Record<FlightScreenName, TileSummary>;

export const NO_FLIGHT_SUMMARIES: TileSummaries = {
  Loading: { caption: 'Weight and balance at take-off and landing' },
  Performance: { caption: 'Hover weights, ceiling, climb and fuel' },
  E6B: { caption: 'Plan a leg on the map: heading, time and fuel' },
  Manifest: { caption: 'Email the load manifest as PDF and CSV' },
};

const INVALID_ENTRY_SUMMARY: TileSummary = { caption: 'Check entries', status: 'unknown' };

export const INVALID_ENTRY_SUMMARIES: TileSummaries = {
  Loading: INVALID_ENTRY_SUMMARY,
  Performance: INVALID_ENTRY_SUMMARY,
  E6B: INVALID_ENTRY_SUMMARY,
  Manifest: INVALID_ENTRY_SUMMARY,
};

function summarizeLoading(evaluation: FlightEvaluation): TileSummary {
  const { helicopter, weightBalance, loadingFindings } = evaluation;
  const unit = DISPLAY_UNITS[helicopter.units].weight;
  const figure = { text: formatValue(weightBalance.takeoffWeightKg, unit), unit: unit.symbol };
  // ogeHover is a finding only with a hook load, whose maximum weight it is.
  if (loadingFindings.some(isViolation) || hasFinding(evaluation, ['ogeHover'])) {
    const isIncomplete = hasFinding(evaluation, ['noPilot', 'noFuel']);
    return { figure, status: 'exceeded', caption: isIncomplete ? 'Incomplete' : 'Out of limits' };
  }
  if (getLoadCases(evaluation).attached?.isMaxWeightKnown === false) {
    return { figure, status: 'unknown', caption: 'Check OGE' };
  }
  return loadingFindings.length > 0
    ? { figure, status: 'caution', caption: formatCount(loadingFindings.length, 'caution') }
    : { figure, status: 'within', caption: 'In limits' };
}

function summarizePerformance(evaluation: FlightEvaluation): TileSummary {
  const { figure, status, marginText } = describeResults(evaluation).ogeMaxKg;
  const displayedStatus = evaluation.flight.hasConfirmedConditions
    ? status
    : getUnconfirmedStatus(status);
  return {
    figure: figure ? { text: figure.text, unit: `${figure.unit} OGE` } : undefined,
    status: displayedStatus,
    caption: displayedStatus === 'unknown' ? 'Set conditions' : marginText,
  };
}

function summarizeLeg({ leg }: FlightEvaluation): TileSummary {
  if (!leg) {
    return NO_FLIGHT_SUMMARIES.E6B;
  }
  if (leg.kind !== 'solved') {
    return { status: 'exceeded', caption: 'No result' };
  }
  const { magHeadingDeg, distanceNm, eteMin } = leg.results;
  return {
    figure: { text: formatBearing(magHeadingDeg), unit: 'M' },
    caption: `${formatNumber(distanceNm)} NM · ${formatNumber(eteMin)} min`,
  };
}

function summarizeManifest({ flight, weightBalance, passesCheck }: FlightEvaluation): TileSummary {
  const figure = { text: formatNumber(weightBalance.occupantCount), unit: 'on board' };
  if (flight.status === 'sent') {
    return { figure, caption: 'Manifest sent' };
  }
  return { figure, caption: passesCheck ? 'Ready to send' : 'Not checked' };
}

export function summarizeTiles(evaluation: FlightEvaluation): TileSummaries {
  return {
    Loading: summarizeLoading(evaluation),
    Performance: summarizePerformance(evaluation),
    E6B: summarizeLeg(evaluation),
    Manifest: summarizeManifest(evaluation),
  };
}
