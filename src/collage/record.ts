import equal from 'fast-deep-equal';
import { z } from 'zod';

import { CENTRED, MAX_ZOOM } from './framing';
import { cellCount, isValidGrid } from './grid';
import { MAX_IN_STRIP, type Project } from './model';
import { parseObject, setupFields, spacingField } from './schema';

const FORMAT_VERSION = 1;

// Ids and file names become paths, so they are held to plain characters.
const id = z.string().regex(/^[\w-]+$/);
const fraction = z.number().min(0).max(1);
const distinct = (values: unknown[]): boolean => new Set(values).size === values.length;

const recordSchema = z
  .object({
    version: z.literal(FORMAT_VERSION),
    id,
    name: z.string().trim().min(1).nullable(),
    revision: z.int().min(0),
    ...setupFields,
    spacingPx: spacingField,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    photos: z
      .array(
        z.object({
          id,
          sourceUri: z.string(),
          copyName: z.string().regex(/^[\w-]+\.\w+$/),
          width: z.int().min(1),
          height: z.int().min(1),
          alpha: z.boolean(),
        }),
      )
      .max(MAX_IN_STRIP),
    assignments: z.array(
      z.object({
        cellIndex: z.int().min(0),
        photoId: id,
        framing: z
          .object({ x: fraction, y: fraction, zoom: z.number().min(1).max(MAX_ZOOM) })
          .optional(),
      }),
    ),
  })
  .refine(
    ({ photos, assignments, ...grid }) =>
      isValidGrid(grid) &&
      distinct(photos.map((photo) => photo.id)) &&
      distinct(assignments.map(({ cellIndex }) => cellIndex)) &&
      assignments.every(
        ({ cellIndex, photoId }) =>
          cellIndex < cellCount(grid) && photos.some((photo) => photo.id === photoId),
      ),
  );

type StoredRecord = z.infer<typeof recordSchema>;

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
  const { cells, ...setup } = collage;
  const assignments = cells.flatMap((placement, cellIndex) => {
    if (!placement) return [];
    const { photoId, framing } = placement;
    return { cellIndex, photoId, framing: equal(framing, CENTRED) ? undefined : framing };
  });
  const stored: StoredRecord = {
    version: FORMAT_VERSION,
    ...about,
    ...setup,
    photos: [...photos],
    assignments,
  };
  return JSON.stringify(stored);
}

function toProject(stored: StoredRecord): Project {
  const { version, rows, cols, aspect, fit, spacingPx, assignments, ...about } = stored;
  const cells = Array.from({ length: cellCount(stored) }, (_, index) => {
    const found = assignments.find(({ cellIndex }) => cellIndex === index);
    return found ? { photoId: found.photoId, framing: found.framing ?? CENTRED } : null;
  });
  return { ...about, collage: { rows, cols, aspect, fit, spacingPx, cells } };
}

export function decodeRecord(projectId: string, text: string): ParsedRecord {
  const data = parseObject(text);
  const stored = recordSchema.safeParse(data).data;
  if (stored?.id === projectId) return toProject(stored);
  const { version, ...remains } = remainsSchema.parse(data);
  return { problem: version > FORMAT_VERSION ? 'newer' : 'damaged', id: projectId, ...remains };
}
