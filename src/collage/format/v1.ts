import { z } from 'zod';

// Frozen: this is what version 1 wrote, so it imports none of today's limits and never changes.

const count = z.int().min(1).max(12);

export const recordV1 = z
  .object({
    version: z.literal(1),
    id: z.string(),
    name: z.string().nullable(),
    revision: z.int(),
    createdAt: z.string(),
    updatedAt: z.string(),
    rows: count,
    cols: count,
    aspect: z.enum(['1:1', '4:5', '3:4', '9:16', '16:9']),
    fit: z.enum(['crop', 'fit', 'fill']),
    spacingPx: z.int().min(0).max(24),
    photos: z.array(
      z.object({
        id: z.string(),
        sourceUri: z.string(),
        copyName: z.string(),
        width: z.int(),
        height: z.int(),
        alpha: z.boolean(),
      }),
    ),
    assignments: z.array(
      z.object({
        cellIndex: z.int(),
        photoId: z.string(),
        framing: z.object({ x: z.number(), y: z.number(), zoom: z.number() }).optional(),
      }),
    ),
  })
  .refine(({ rows, cols }) => rows * cols <= 12);
