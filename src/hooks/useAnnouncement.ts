import { useEffect } from 'react';

import { useRuntime } from '@/context/runtime';

/** Has a screen reader say a text when it appears or changes. `aria-live` does nothing on a phone's Text. */
export function useAnnouncement(text: string | null): void {
  const { system } = useRuntime();
  useEffect(() => {
    if (text) system.announce(text);
  }, [system, text]);
}
