interface Age {
  unit: 'now' | 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';
  count: number;
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const midnight = (time: Date): number => new Date(time).setHours(0, 0, 0, 0);

/** How long ago, in the one unit people would say. Hermes has no `Intl.RelativeTimeFormat`. */
export function ageOf(then: Date, now: Date): Age {
  const minutes = Math.floor((now.getTime() - then.getTime()) / MINUTE);
  if (minutes < 1) return { unit: 'now', count: 0 };
  if (minutes < 60) return { unit: 'minute', count: minutes };
  if (minutes < 24 * 60) return { unit: 'hour', count: Math.floor(minutes / 60) };
  const days = Math.max(1, Math.round((midnight(now) - midnight(then)) / DAY));
  if (days < 7) return { unit: 'day', count: days };
  if (days < 31) return { unit: 'week', count: Math.floor(days / 7) };
  if (days < 365) return { unit: 'month', count: Math.floor(days / 30.4) };
  return { unit: 'year', count: Math.floor(days / 365) };
}
