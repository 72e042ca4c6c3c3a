import { escape } from 'es-toolkit';

export interface Markup {
  source: string;
}

type Interpolation = Markup | string | number | false | null | undefined | Interpolation[];

function serializeInterpolation(value: Interpolation): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeInterpolation).join('');
  }
  return typeof value === 'object' ? value.source : escape(String(value));
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeInterpolation(values[index]));
  return { source: parts.join('') };
}
