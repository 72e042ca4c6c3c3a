import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that the digits of one number cause a single announcement. */
const ANNOUNCEMENT_DELAY_MS = 800;

/** Has the screen reader say text whenever it changes. */
export function useAnnouncement(text: string): void {
  const announcedTextRef = useRef(text);

  useEffect(() => {
    if (text === announcedTextRef.current) {
      return undefined;
    }
    const timer = setTimeout(() => {
      announcedTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
