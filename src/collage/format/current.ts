import { z } from 'zod';

import { MAX_ZOOM } from '../framing';
import { countCells } from '../layout';
import { ASPECTS, FITS, MAX_IN_STRIP } from '../model';
import { layoutSchema, styleSchema } from '../schema';

export const FORMAT_VERSION = 2;

// Ids and file names become paths, so they are held to plain characters.
const id = z.string().regex(/^[\w-]+$/);
const fraction = z.number().min(0).max(1);
const distinct = (values: unknown[]): boolean => new Set(values).size === values.length;

const photoSchema = z.object({
  id,
  sourceUri: z.string(),
  copyName: z.string().regex(/^[\w-]+\.\w+$/),
  width: z.int().min(1),
  height: z.int().min(1),
  alpha: z.boolean(),
});

const assignmentSchema = z.object({
  cellIndex: z.int().min(0),
  photoId: id,
  framing: z.object({ x: fraction, y: fraction, zoom: z.number().min(1).max(MAX_ZOOM) }).optional(),
  quarterTurns: z.int().min(0).max(3).optional(),
  flipped: z.boolean().optional(),
  showWhole: z.boolean().optional(),
});

export const recordSchema = z
  .object({
    version: z.literal(FORMAT_VERSION),
    id,
    name: z.string().trim().min(1).nullable(),
    revision: z.int().min(0),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    pending: z.object({ picking: z.boolean(), imports: z.int().min(0) }).optional(),
    layout: layoutSchema,
    aspect: z.enum(ASPECTS),
    fit: z.enum(FITS),
    style: styleSchema,
    photos: z.array(photoSchema).max(MAX_IN_STRIP),
    assignments: z.array(assignmentSchema),
  })
  .refine(
    ({ layout, photos, assignments }) =>
      distinct(photos.map((photo) => photo.id)) &&
      distinct(assignments.map(({ cellIndex }) => cellIndex)) &&
      assignments.every(
        ({ cellIndex, photoId }) =>
          cellIndex < countCells(layout) && photos.some((photo) => photo.id === photoId),
      ),
    { when: ({ issues }) => issues.length === 0 },
  );

export type StoredRecord = z.infer<typeof recordSchema>;
