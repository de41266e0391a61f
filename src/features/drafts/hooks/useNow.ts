import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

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
    const listener = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [focused, system]);
  return now;
}
