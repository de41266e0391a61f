import equal from 'fast-deep-equal';
import { z } from 'zod';

import { newPlacement } from './edits';
import { FORMAT_VERSION, recordSchema, type StoredRecord } from './format/current';
import { migrate } from './format/migrations';
import { CENTRED } from './framing';
import { countCells } from './layout';
import type { Placement, Project } from './model';
import { parseObject } from './schema';

/** What can still be shown of a record that cannot be opened. */
const remainsSchema = z.object({
  version: z.int().catch(0),
  name: z.string().trim().min(1).nullable().catch(null),
  updatedAt: z.iso.datetime().nullable().catch(null),
});

interface Unopenable {
  problem: 'damaged' | 'newer' | 'unreadable';
  id: string;
  name: string | null;
  updatedAt: string | null;
}

export type ParsedRecord = Project | Unopenable;

export const isProject = (parsed: ParsedRecord | null): parsed is Project =>
  parsed !== null && !('problem' in parsed);

export const unopenable = (projectId: string, problem: Unopenable['problem']): Unopenable => ({
  problem,
  id: projectId,
  name: null,
  updatedAt: null,
});

export function encodeRecord({ collage, photos, ...about }: Project): string {
  const { cells, ...design } = collage;
  // What is at its default is left out, since Android's store holds only 6 MB.
  const assignments = cells.flatMap((placement, cellIndex) =>
    placement
      ? {
          cellIndex,
          photoId: placement.photoId,
          framing: equal(placement.framing, CENTRED) ? undefined : placement.framing,
          quarterTurns: placement.quarterTurns || undefined,
          flipped: placement.flipped || undefined,
          showWhole: placement.showWhole || undefined,
        }
      : [],
  );
  const stored: StoredRecord = {
    version: FORMAT_VERSION,
    ...about,
    ...design,
    photos: [...photos],
    assignments,
  };
  return JSON.stringify(stored);
}

function toProject(stored: StoredRecord): Project {
  const { version, layout, aspect, fit, style, assignments, ...about } = stored;
  const cells = Array<Placement | null>(countCells(layout)).fill(null);
  for (const { cellIndex, ...placement } of assignments)
    cells[cellIndex] = { ...newPlacement(placement.photoId), ...placement };
  return { ...about, collage: { layout, aspect, fit, style, cells } };
}

export function decodeRecord(projectId: string, text: string): ParsedRecord {
  const data = parseObject(text);
  const stored = recordSchema.safeParse(migrate(data)).data;
  if (stored?.id === projectId) return toProject(stored);
  const { version, ...remains } = remainsSchema.parse(data);
  return { problem: version > FORMAT_VERSION ? 'newer' : 'damaged', id: projectId, ...remains };
}
