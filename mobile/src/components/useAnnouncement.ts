import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` on mount and on each change. iOS ignores live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

/** For a value that a nearby control changes. Its initial text is not spoken. */
export function useChangeAnnouncement(text: string): void {
  const [initialText, setInitialText] = useState<string | undefined>(text);
  if (initialText !== undefined && text !== initialText) {
    setInitialText(undefined);
  }
  useAnnouncement(text === initialText ? undefined : text);
}
