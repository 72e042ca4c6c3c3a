import { compact, lowerFirst, upperFirst } from 'es-toolkit';
import { APP_NAME } from '../appInfo';
import { createBaseName, getTimestampSegments } from '../export/fileName';
import type { LimitStatus } from '../flight/limitStatus';
import { formatCalendarDate } from '../units/calendarDate';
import { formatCount } from '../units/format';
import type { Entry, LimitCheck, Manifest, ResultRow } from './manifest';

export const SECTION_TITLES = {
  flight: 'Flight',
  helicopter: 'Helicopter',
  notices: 'Warnings and cautions',
  loads: 'Crew and loads',
  equipment: 'Other equipment',
  states: 'Weight and CG',
  performance: 'Performance',
  fuel: 'Fuel',
  leg: 'Leg',
};

export const LIMIT_CHECKS = [
  { name: 'weight', label: 'Weight', quantity: 'weight' },
  { name: 'cgLong', label: 'CG', quantity: 'arm' },
  { name: 'cgLat', label: 'Lateral CG', quantity: 'arm' },
] as const;

export const STATUS_LABELS: Record<LimitStatus, string> = {
  within: 'OK',
  caution: 'Caution',
  exceeded: 'Warning',
  unknown: 'Unconfirmed',
};

export const EDITED_ARM_LABEL = 'Arm edited';

interface Verdict {
  status: LimitStatus;
  message: string;
  detail: string;
}

/** The status is that of the most severe notice, so a checked flight is green only without any. */
export function getVerdict({ isChecked, notices }: Manifest): Verdict {
  const describeNotices = (status: LimitStatus, noun: string) => {
    const noticeCount = notices.filter(notice => notice.status === status).length;
    return noticeCount > 0 && formatCount(noticeCount, noun);
  };
  const details = compact([
    describeNotices('exceeded', 'warning'),
    describeNotices('caution', 'caution'),
    notices.some(notice => notice.status === 'unknown') && 'conditions not confirmed',
  ]);
  return {
    status: notices[0]?.status ?? (isChecked ? 'within' : 'unknown'),
    message: isChecked ? 'CHECKED' : 'NOT CHECKED',
    detail: upperFirst(details.join(', ')) || 'No warnings or cautions',
  };
}

/** Returns "CHECKED, 1 caution". */
export function formatVerdict(manifest: Manifest): string {
  const { message, detail } = getVerdict(manifest);
  return `${message}, ${lowerFirst(detail)}`;
}

/** Returns "LN-OZZ · Glacier survey · 14 Jul 2027". */
export function formatFlightIdentity({ registration, flightName, flightDate }: Manifest): string {
  return `${registration} · ${flightName} · ${formatCalendarDate(flightDate)}`;
}

/** Returns LN-OZZ_2027-07-14_0915Z_Glacier-survey, with the time of preparation. */
export function getManifestBaseName({ registration, preparedAt, flightName }: Manifest): string {
  return createBaseName([registration, ...getTimestampSegments(new Date(preparedAt)), flightName]);
}

export function getFlightEntries({ flightDate, crew }: Manifest): Entry[] {
  return [{ label: 'Flight date', content: formatCalendarDate(flightDate) }, ...crew];
}

/** Returns "14 Jul 2027 09:15 UTC" for an ISO 8601 timestamp in UTC. */
export function formatUtcTime(timestamp: string): string {
  return `${formatCalendarDate(timestamp.slice(0, 10))} ${timestamp.slice(11, 16)} UTC`;
}

export function describePreparation({ preparedAt, appVersion }: Manifest): string {
  return `Prepared ${formatUtcTime(preparedAt)} with ${APP_NAME} ${appVersion}.`;
}

export function formatContent(content: Entry['content']): string {
  if (typeof content === 'string') {
    return content;
  }
  return content.unit === '°' ? `${content.text}°` : `${content.text} ${content.unit}`;
}

/** Returns "3.170 to 3.490". */
export function formatLimits({ min, max }: LimitCheck): string {
  return `${min.text} to ${max.text}`;
}

/** Explains why the maximum weight with a hook load can be below the top of the envelope graph. */
export function describeAttachedLimit({ envelopeChart }: Manifest): string | undefined {
  return envelopeChart.series.some(({ kind }) => kind === 'attached')
    ? 'With the load attached, the OGE max weight is also a weight limit.'
    : undefined;
}

export function formatResultFigure({ figure }: ResultRow): string {
  if (!figure) {
    return '—';
  }
  return figure.isLowerBound ? `at least ${formatContent(figure)}` : formatContent(figure);
}
