import type { FlightListEntry } from './flightList';
import { MAX_DATE_WORD_COUNT, parseDatePhrase } from './parseDatePhrase';
import { splitSearchWords } from './splitSearchWords';

interface SearchTerm {
  text: string;
  /** Set when text can also be read as a date. */
  datePattern: RegExp | null;
}

/** Joins the longest run of words that is a date into one term. Every other word is its own term. */
function parseTerms(words: string[], now: Date): SearchTerm[] {
  const terms: SearchTerm[] = words.map(text => ({ text, datePattern: null }));
  for (let wordCount = MAX_DATE_WORD_COUNT; wordCount > 0; wordCount--) {
    // From the end, so that "tour 2 4 jan" is "tour 2" on 4 January.
    for (let startIndex = words.length - wordCount; startIndex >= 0; startIndex--) {
      const phraseWords = words.slice(startIndex, startIndex + wordCount);
      const datePattern = parseDatePhrase(phraseWords, now);
      if (datePattern) {
        terms.splice(startIndex, wordCount, { text: phraseWords.join(' '), datePattern });
        return terms;
      }
    }
  }
  return terms;
}

function filterByTerm(
  entries: FlightListEntry[],
  { text, datePattern }: SearchTerm,
): FlightListEntry[] {
  if (!datePattern) {
    return entries.filter(entry => entry.searchKey.includes(text));
  }
  // The flights of one date are adjacent, so datePattern runs once per date.
  let testedDate = '';
  let isDateMatch = false;
  return entries.filter(({ flight, searchKey }) => {
    if (flight.date !== testedDate) {
      testedDate = flight.date;
      isDateMatch = datePattern.test(testedDate);
    }
    return isDateMatch || searchKey.includes(text);
  });
}

/** Returns the entries in which every term of query matches the name, registration or date. */
export function searchFlights(
  entries: FlightListEntry[],
  query: string,
  now: Date,
): FlightListEntry[] {
  return parseTerms(splitSearchWords(query), now).reduce(filterByTerm, entries);
}
