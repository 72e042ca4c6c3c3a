import { evaluateFlight } from '../flight/evaluateFlight';
import { getFlightStatus } from '../flight/flightStatus';
import { getLimitNotices } from '../flight/limitNotices';
import type { LimitStatus } from '../flight/limitStatus';
import { summarizeInvalidEntries } from '../flight/limitSummary';
import type { Flight, FlightStatus } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import type { InvalidEntries } from '../records/workingCopy';
import { formatWeight } from '../units/format';

interface FlightSummary {
  status: FlightStatus;
  /** Null without a helicopter, and while an entry is invalid. */
  takeoffWeightText: string | null;
  /** The most severe red or amber notice, so that a checked flight that cannot hover is not all green. */
  notice: { status: LimitStatus; message: string } | undefined;
}

/** Returns what a row of the list shows. It evaluates flight, so call it only for rendered rows. */
export function summarizeFlight(
  helicopter: Helicopter | undefined,
  flight: Flight,
  invalidEntries: InvalidEntries,
): FlightSummary {
  const status = getFlightStatus(helicopter, flight);
  const invalidEntryNotice = summarizeInvalidEntries(invalidEntries)?.headline;
  if (!helicopter || invalidEntryNotice) {
    return { status, takeoffWeightText: null, notice: invalidEntryNotice };
  }
  const evaluation = evaluateFlight(helicopter, flight);
  return {
    status,
    takeoffWeightText: formatWeight(evaluation.weightBalance.takeoffWeightKg, helicopter.units),
    notice: getLimitNotices(evaluation).find(notice => notice.status !== 'unknown'),
  };
}
