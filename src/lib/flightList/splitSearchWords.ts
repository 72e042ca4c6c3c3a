import { compact, deburr } from 'es-toolkit';

/** Apostrophes and the colon of a time do not end a word. */
const IGNORED_PATTERN = /['’‘:]/g;
const SEPARATOR_PATTERN = /[\s.,;/\\()[\]"“”#·_\-‑–—−]+/;
/** A date without separators, such as "04jan27". */
const COMPACT_DATE_PATTERN = /\b(\d*)(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(\d*)\b/g;

/** Returns the words of text in lower case, without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return compact(
    deburr(text.toLowerCase())
      .replace(IGNORED_PATTERN, '')
      .replace(COMPACT_DATE_PATTERN, '$1 $2 $3')
      .split(SEPARATOR_PATTERN),
  );
}
