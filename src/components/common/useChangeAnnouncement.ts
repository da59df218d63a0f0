import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets the screen reader finish the value of the control that changed. */
const ANNOUNCEMENT_DELAY_MS = 1000;

/** Announces `description` once it stops changing. The initial value is not announced. */
export function useChangeAnnouncement(description: string): void {
  const announcedDescription = useRef(description);

  useEffect(() => {
    if (description === announcedDescription.current) return;
    const timeout = setTimeout(() => {
      announcedDescription.current = description;
      AccessibilityInfo.announceForAccessibility(description);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [description]);
}
