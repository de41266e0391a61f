import { AppState } from 'react-native';

import { Failure } from './failure';

const LIMIT_SECONDS = 60;

/** Fails work that hangs. Time in the background is not counted, since the system pauses work there. */
export function withDeadline<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    let seconds = 0;
    const clock = setInterval(() => {
      if (AppState.currentState !== 'background') seconds += 1;
      if (seconds < LIMIT_SECONDS) return;
      clearInterval(clock);
      reject(new Failure('timeout'));
    }, 1000);
    void work.then(resolve, reject).finally(() => clearInterval(clock));
  });
}
