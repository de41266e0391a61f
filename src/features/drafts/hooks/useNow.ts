import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/context/runtime';

/** The time, kept fresh while the screen is in view. */
export function useNow(): Date {
  const { system } = useRuntime();
  const focused = useIsFocused();
  const [now, setNow] = useState(() => system.now());
  useEffect(() => {
    if (!focused) return;
    const tick = (): void => setNow(system.now());
    tick();
    const timer = setInterval(tick, 20_000);
    const stopListening = system.onAppState(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [focused, system]);
  return now;
}
