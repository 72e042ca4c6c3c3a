import { isEqual } from 'es-toolkit';
import { useState } from 'react';

interface Draft<Value> {
  text: string;
  /** The value that the field reported for text. */
  value: Value;
}

/**
 * Holds a field's text exactly as typed, until value changes to something that the field did not
 * report. Local text also keeps the cursor still in a dialog, where props arrive a render late.
 */
export function useDraftText<Value>(value: Value) {
  const [draft, setDraft] = useState<Draft<Value> | null>(null);
  const [previousValue, setPreviousValue] = useState(value);

  if (!isEqual(value, previousValue)) {
    setPreviousValue(value);
    if (!isEqual(value, draft?.value)) {
      setDraft(null);
    }
  }

  return [draft?.text, setDraft] as const;
}
