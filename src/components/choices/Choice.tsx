import type { ReactElement } from 'react';

import { Press, type PressProps } from '../Press';

/** What every single-choice control takes. */
export interface ChoiceProps<T> {
  value: T;
  onChange(value: T): void;
}

export function Choice({
  name,
  chosen,
  ...rest
}: PressProps & { name: string; chosen: boolean }): ReactElement {
  return <Press repeatable role="radio" aria-label={name} aria-checked={chosen} {...rest} />;
}
