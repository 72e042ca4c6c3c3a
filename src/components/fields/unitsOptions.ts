/** The options of a ChoiceField for Units. */
export const UNITS_OPTIONS = [
  { value: 'metric', label: 'kg · m · L' },
  { value: 'imperial', label: 'lb · in · US gal' },
] as const;
