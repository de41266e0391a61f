import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { FADE_MS } from '@/constants/metrics';

export const OverlayContext = createContext<{ closing: boolean; dismiss?(): void }>({
  closing: false,
});

interface Props {
  visible: boolean;
  /** Without it, neither the scrim, Back nor a pull closes the overlay. */
  onDismiss?(): void;
  /** A `Sheet` or a `Dialog`. */
  children: ReactNode;
}

/** Mounts a sheet or dialog while it is visible, and for as long as it takes to fade. */
export function Overlay({ visible, onDismiss, children }: Props): ReactElement | null {
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);
  useEffect(() => {
    if (visible) return;
    const timer = setTimeout(() => setMounted(false), FADE_MS);
    return () => clearTimeout(timer);
  }, [visible]);

  const state = useMemo(() => ({ closing: !visible, dismiss: onDismiss }), [visible, onDismiss]);
  return mounted ? <OverlayContext value={state}>{children}</OverlayContext> : null;
}
