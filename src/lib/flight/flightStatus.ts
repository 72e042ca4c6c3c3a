import type { Flight, FlightStatus } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { getLoadsWithCurrentArms } from '../weightBalance/loadedStations';
import { evaluateFlight } from './evaluateFlight';
import { getLegVariationDeg } from './evaluateLeg';
import { getLimitNotices, isBlockingCheck } from './limitNotices';

/** A check holds only for the helicopter data that it ran on; after a change the flight is a draft. */
export function getFlightStatus(helicopter: Helicopter | undefined, flight: Flight): FlightStatus {
  const isCheckOutdated =
    flight.status === 'checked' && flight.checkedHelicopterUpdatedAt !== helicopter?.updatedAt;
  return isCheckOutdated ? 'draft' : flight.status;
}

/** Returns flight with the status that the check gives it, and with its derived fields filled in. */
export function checkFlight(helicopter: Helicopter, flight: Flight): Flight {
  const { passesCheck, leg: legEvaluation } = evaluateFlight(helicopter, flight);
  const { leg, date } = flight;
  return {
    ...flight,
    stations: getLoadsWithCurrentArms(helicopter, flight),
    leg: leg && {
      ...leg,
      variationDeg: getLegVariationDeg(leg, date) ?? leg.variationDeg,
      results: legEvaluation?.kind === 'solved' ? legEvaluation.results : null,
    },
    status: passesCheck ? 'checked' : 'draft',
    checkedHelicopterUpdatedAt: passesCheck ? helicopter.updatedAt : null,
  };
}

/** Words the outcome of a save, with the first reason why the check did not pass, or a red margin. */
export function describeCheckResult(helicopter: Helicopter, savedFlight: Flight): string {
  if (savedFlight.status === 'sent') {
    return 'No edits since the manifest was sent';
  }
  const notices = getLimitNotices(evaluateFlight(helicopter, savedFlight));
  const blockingNotice = notices.find(isBlockingCheck);
  if (blockingNotice) {
    return `Saved as draft. ${blockingNotice.message}`;
  }
  const redMargin = notices.find(({ status }) => status === 'exceeded');
  return redMargin ? `Saved, with a warning. ${redMargin.message}` : 'Saved and checked';
}
