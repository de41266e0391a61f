import type { PickedPhoto } from '@/services/types';

import { createBrush, type Brush } from './brush';
import { LANDSCAPES } from './landscapes';
import { PLACES } from './places';
import { STILL_LIFES } from './stillLifes';
import { cache } from '../standIns/blobs';

/** A picture drawn in code, on a sheet 100 units wide. */
export interface Sample {
  title: string;
  width: number;
  height: number;
  paint(brush: Brush): void;
}

const SETS = [LANDSCAPES, PLACES, STILL_LIFES];

/** Dealt in turn from each set, so that neighbours differ. */
export const SAMPLES: Sample[] = LANDSCAPES.flatMap((_, index) =>
  SETS.flatMap((set) => set[index] ?? []),
);

function draw({ width, height, paint }: Sample, scale: number): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * scale,
    height: height * scale,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw the samples');
  context.scale(canvas.width / 100, canvas.width / 100);
  paint(createBrush(context, (100 * height) / width));
  return canvas;
}

export const sketch = (sample: Sample): HTMLCanvasElement =>
  draw(sample, 300 / Math.min(sample.width, sample.height));

export async function pickSample(sample: Sample): Promise<PickedPhoto> {
  const mimeType = 'image/jpeg';
  const blob = await (await fetch(draw(sample, 1).toDataURL(mimeType, 0.95))).blob();
  return {
    uri: cache(blob),
    name: `${sample.title}.jpg`,
    mimeType,
    size: { width: sample.width, height: sample.height },
  };
}
