import { t } from '@/i18n';
import type { en } from '@/i18n/en';

export type FailureKind = keyof typeof en.failure;

/** An error whose message is fit to show. */
export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, { cause, cell = 0 }: { cause?: unknown; cell?: number } = {}) {
    super(t(`failure.${kind}`, { cell: cell + 1 }), { cause });
    this.kind = kind;
  }
}

export const asFailure = (error: unknown, kind: FailureKind = 'unknown'): Failure =>
  error instanceof Failure ? error : new Failure(kind, { cause: error });

/** For clean-up whose failure must fail nothing else; the next tidy finishes the job. */
export const ignore = (): void => undefined;
