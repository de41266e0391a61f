import { useState } from 'react';

const AFTERMATH_MS = 120;

export interface TapGuard {
  /** A new touch has begun. */
  reset(): void;
  /** A gesture has taken the touch. */
  take(): void;
  /** That gesture has ended. */
  release(): void;
  /** A gesture swallows one tap at most. */
  allowsTap(): boolean;
}

function createTapGuard(): TapGuard {
  let blockedUntil = 0;
  return {
    reset: () => void (blockedUntil = 0),
    take: () => void (blockedUntil = Infinity),
    release: () => void (blockedUntil = Date.now() + AFTERMATH_MS),
    allowsTap() {
      const allowed = Date.now() >= blockedUntil;
      blockedUntil = 0;
      return allowed;
    },
  };
}

/** Keeps the end of a drag, swipe or long-press from also counting as a tap on what is beneath. */
export const useTapGuard = (): TapGuard => useState(createTapGuard)[0];
