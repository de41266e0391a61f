import { Failure } from './failure';
import type { System } from './types';

const LIMIT_SECONDS = 60;

type WithDeadline = <T>(work: Promise<T>) => Promise<T>;

/** Fails work that hangs. Time in the background is not counted, since the system pauses work there. */
export function createDeadline(system: System): WithDeadline {
  let active = true;
  system.onAppState((isActive) => {
    active = isActive;
  });

  return (work) =>
    new Promise((resolve, reject) => {
      let seconds = 0;
      const clock = setInterval(() => {
        if (active) seconds += 1;
        if (seconds < LIMIT_SECONDS) return;
        clearInterval(clock);
        reject(new Failure('timeout'));
      }, 1000);
      void work.then(resolve, reject).finally(() => clearInterval(clock));
    });
}
