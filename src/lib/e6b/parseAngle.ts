/** One half of a coordinate pair. */
export interface ParsedAngle {
  /** North and east are positive. */
  angleDeg: number;
  /** Null when the text has no hemisphere letter. */
  axis: 'latitude' | 'longitude' | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
  /** True for digits without separators, such as 461309N. */
  isCompact: boolean;
}

const AFFIX_PATTERN = /^(?:([NSEW]) ?|([+-]))?(\d.*?)(?:[ ,]?([NSEW]))?$/;

const DECIMAL = '(\\d+(?:[.,]\\d+)?)';
const DEGREE_SEPARATOR = '(?: ?° ?|[ :-])';
const MINUTE_SEPARATOR = "(?: ?' ?|[ :-])";
const SEPARATED_PATTERNS = [
  new RegExp(`^${DECIMAL}(?: ?°)?$`),
  new RegExp(`^(\\d+)${DEGREE_SEPARATOR}${DECIMAL}(?: ?')?$`),
  new RegExp(`^(\\d+)${DEGREE_SEPARATOR}(\\d+)${MINUTE_SEPARATOR}${DECIMAL}(?: ?")?$`),
];

const COMPACT_PATTERNS = {
  latitude: [/^(\d\d)(\d\d(?:[.,]\d+)?)$/, /^(\d\d)(\d\d)(\d\d(?:[.,]\d+)?)$/],
  longitude: [/^(\d{3})(\d\d(?:[.,]\d+)?)$/, /^(\d{3})(\d\d)(\d\d(?:[.,]\d+)?)$/],
};

function getAxis(hemisphere: string | undefined): ParsedAngle['axis'] {
  if (hemisphere === undefined) {
    return null;
  }
  return hemisphere === 'N' || hemisphere === 'S' ? 'latitude' : 'longitude';
}

function getPatterns(isCompact: boolean, axis: ParsedAngle['axis']): RegExp[] {
  if (!isCompact) {
    return SEPARATED_PATTERNS;
  }
  // Without a hemisphere letter, a run of digits could be a grid reference.
  return axis === null ? [] : COMPACT_PATTERNS[axis];
}

/**
 * Parses one latitude or longitude. `text` must be trimmed and upper case, with single spaces and
 * the marks ° ' ". Returns null for invalid text, and for a sign combined with a hemisphere letter.
 */
export function parseAngle(text: string): ParsedAngle | null {
  const [, prefix, sign, magnitude, suffix] = AFFIX_PATTERN.exec(text) ?? [];
  if (magnitude === undefined || (suffix && (prefix || sign))) {
    return null;
  }

  const hemisphere = prefix ?? suffix;
  const axis = getAxis(hemisphere);
  const isCompact = /^\d{4}/.test(magnitude);
  const match = getPatterns(isCompact, axis)
    .map(pattern => pattern.exec(magnitude))
    .find(result => result !== null);
  if (!match) {
    return null;
  }

  const components = match.slice(1).map(component => Number(component.replace(',', '.')));
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  if (minutes >= 60 || seconds >= 60) {
    return null;
  }

  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    angleDeg: isNegative && magnitudeDeg > 0 ? -magnitudeDeg : magnitudeDeg,
    axis,
    componentCount: components.length,
    isCompact,
  };
}
