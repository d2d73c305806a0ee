import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each change of `text` to a screen reader, but not its initial value. */
export function useAnnouncement(text: string): void {
  const announcedText = useRef(text);
  useEffect(() => {
    if (text !== announcedText.current) AccessibilityInfo.announceForAccessibility(text);
    announcedText.current = text;
  }, [text]);
}
