import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/context/runtime';

/** Takes over the system's Back while `active`. */
export function useBack(active: boolean, handler: () => void): void {
  const { system } = useRuntime();
  const handle = useEffectEvent(handler);
  useEffect(() => (active ? system.onBack(() => handle()) : undefined), [active, system]);
}
