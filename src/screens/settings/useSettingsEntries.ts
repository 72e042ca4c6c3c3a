import { useState } from 'react';
import { getEmailError, normalizeEmail } from '../../lib/records/recipientEmail';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { updateSettings } from '../../lib/store/settingsActions';
import { useAppStore } from '../../lib/store/useAppStore';
import { isInvalidNumber, type NumberInput } from '../../lib/units/numberInput';

export type SettingsEntries = ReturnType<typeof useSettingsEntries>;

/** Holds what is typed in the Settings fields until it is saved. An entry is null when it is saved. */
export function useSettingsEntries() {
  const store = useAppStore();
  const [emailText, setEmailText] = useState<string | null>(null);
  const [densityInput, setDensityInput] = useState<NumberInput>(null);
  /** Set on save, so that a half-typed address is not marked as wrong. */
  const [rejectedEmailText, setRejectedEmailText] = useState<string | null>(null);
  const emailError = getEmailError(emailText ?? '');

  function saveEmail(): void {
    if (emailError) {
      setRejectedEmailText(emailText);
    } else if (emailText !== null) {
      runWithRetry(store, async () => {
        await updateSettings(store, { recipientEmail: normalizeEmail(emailText) });
        setEmailText(currentText => (currentText === emailText ? null : currentText));
      });
    }
  }

  function saveDensity(): void {
    if (typeof densityInput === 'number') {
      runWithRetry(store, async () => {
        await updateSettings(store, { fuelDensityKgPerL: densityInput });
        setDensityInput(currentInput => (currentInput === densityInput ? null : currentInput));
      });
    }
  }

  return {
    emailText,
    setEmailText,
    shownEmailError: emailText === rejectedEmailText ? emailError : undefined,
    densityInput,
    setDensityInput,
    hasInvalidEmail: emailError !== undefined,
    hasInvalidDensity: isInvalidNumber(densityInput),
    /** A tap on a button does not blur the focused field, so call this before any action. */
    saveValidEntries() {
      saveEmail();
      saveDensity();
    },
  };
}
