import type { z } from 'zod';

import { gridLayout } from '../grid';
import { recordV1 } from './v1';

type Fields = Record<string, unknown>;

/** By the version that each reads. It checks that version's frozen shape and gives the next one's. */
const MIGRATIONS = new Map<unknown, z.ZodType<Fields>>([
  [
    1,
    recordV1.transform(({ rows, cols, spacingPx, ...kept }) => ({
      ...kept,
      version: 2,
      layout: gridLayout({ rows, cols }),
      style: { background: 'auto', spacingPx, marginPercent: 0, cornerPercent: 0 },
    })),
  ],
]);

/** A stored record in the current version's shape, or no fields if an older one is not valid. */
export function migrate(record: Fields): Fields {
  const migration = MIGRATIONS.get(record.version);
  return migration ? migrate(migration.safeParse(record).data ?? {}) : record;
}
