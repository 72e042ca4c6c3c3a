/** OurAirports gives an airfield without a code a serial number, such as NP-0007 or US-3398. */
const IDENTIFIER_PATTERN = /^[A-Z0-9]{3,6}$/;
const GENERIC_WORDS_PATTERN =
  /\b(?:air(?:port|field|strip|park)|aerodrome|heli(?:port|pad|stop)|landing (?:strip|area|site))\b/gi;
const MAX_LABEL_LENGTH = 24;

/** Returns the identifier, or a short form of name when the identifier is only a serial number. */
export function getAirfieldLabel(identifier: string, name: string): string {
  if (IDENTIFIER_PATTERN.test(identifier)) {
    return identifier;
  }
  const shortName = name
    .replace(GENERIC_WORDS_PATTERN, '')
    .replace(/\(.*?\)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const label = shortName || name;
  return label.length > MAX_LABEL_LENGTH
    ? `${label.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…`
    : label;
}
