const AFTERMATH_MS = 120;

/** Keeps the end of a drag, swipe or long-press from also counting as a tap on what is beneath. */
export interface TapFilter {
  /** A new touch has begun. */
  reset(): void;
  /** A gesture has taken the touch. */
  claim(): void;
  /** The touch has ended. */
  release(): void;
  /** A gesture swallows one tap at most. */
  allowsTap(): boolean;
}

export function createTapFilter(): TapFilter {
  let blockedUntil = 0;
  return {
    reset: () => void (blockedUntil = 0),
    claim: () => void (blockedUntil = Infinity),
    release: () => void (blockedUntil = Math.min(blockedUntil, Date.now() + AFTERMATH_MS)),
    allowsTap() {
      const allowed = Date.now() >= blockedUntil;
      blockedUntil = 0;
      return allowed;
    },
  };
}
