import pLimit from 'p-limit';
import type { View } from 'react-native';

import type { Size } from '@/collage/model';
import { exportName } from '@/collage/names';
import { areaOf, wholeOf } from '@/collage/rect';
import { type Scene } from '@/collage/scene';

import { createDeadline } from './deadline';
import type { DecodeQueue } from './decodeQueue';
import { diagnose, ensureRoom, ensureWhole } from './disk';
import { Failure, ignore } from './failure';
import type { Tiles } from './tiles';
import type { Destination, Services } from './types';

const QUALITY = 0.92;
/** Tiles, the capture, the result and the gallery's copy of it, at their worst. */
const BYTES_PER_PIXEL = 4;

export type ExportPhase = 'cutting' | 'capturing' | 'encoding' | 'saving';

/** How far the bar has come when each phase begins. */
const PROGRESS_AT = { cutting: 0.05, capturing: 0.55, encoding: 0.8, saving: 0.95 };

interface ExportJob {
  scene: Scene;
  tiles: Tiles;
  signal: AbortSignal;
  /** Lays the tiles out off screen, and resolves with that view once all of them show. */
  present(tiles: Map<number, string>): Promise<View>;
  /** Unmounts that view, whose tiles take as much memory as the capture. */
  dismiss(): void;
  onProgress(phase: ExportPhase, fraction: number): void;
}

export interface Exported {
  /** The named file in the cache, for sharing. */
  uri: string;
  destination: Destination;
}

/** A cancelled job rejects, or resolves with null. Jobs run one at a time. */
export type Exporter = (job: ExportJob) => Promise<Exported | null>;

export function createExporter(
  { files, imaging, capture, gallery, system }: Services,
  decodeQueue: DecodeQueue,
): Exporter {
  const inTurn = pLimit(1);
  const withDeadline = createDeadline(system);
  const usedNames = new Set<string>();

  /** A capture is a few pixels too large. It is cropped, since resizing would blur all of it. */
  async function captureAndEncode(view: View, size: Size, onCaptured: () => void): Promise<string> {
    const shot = await withDeadline(capture.take(view));
    try {
      await ensureWhole(files, shot.uri, 'jpeg');
      onCaptured();
      return await decodeQueue.withImage({ uri: shot.uri, size }, async (decoded) => {
        if (decoded.width < size.width || decoded.height < size.height) {
          throw new Error(`The capture is only ${decoded.width}×${decoded.height}`);
        }
        return decoded.cut(wholeOf(size), size, { format: 'jpeg', quality: QUALITY });
      });
    } finally {
      shot.release();
    }
  }

  const run: Exporter = async ({ scene, tiles, signal, present, dismiss, onProgress }) => {
    const begin = (phase: ExportPhase): void => onProgress(phase, PROGRESS_AT[phase]);
    begin('cutting');
    if (!(await gallery.requestAccess())) throw new Failure('galleryDenied');
    await ensureRoom(files, areaOf(scene.size) * BYTES_PER_PIXEL);

    const perTile = (PROGRESS_AT.capturing - PROGRESS_AT.cutting) / scene.pictures.length;
    const cut = await tiles.cut(scene.pictures, signal, (done) =>
      onProgress('cutting', PROGRESS_AT.cutting + done * perTile),
    );
    await imaging.freeMemory();
    if (signal.aborted) return null;
    begin('capturing');
    const view = await withDeadline(present(cut));
    if (signal.aborted) return null;
    const picture = await captureAndEncode(view, scene.size, () => {
      dismiss();
      begin('encoding');
    });
    if (signal.aborted) {
      await files.discard(picture).catch(ignore);
      return null;
    }

    begin('saving');
    const name = exportName(system.now(), usedNames);
    usedNames.add(name);
    const uri = await files.label(picture, name);
    return { uri, destination: await withDeadline(gallery.save(uri)) };
  };

  return (job) =>
    inTurn(run, job).catch(async (error: unknown) => {
      throw await diagnose(files, error);
    });
}
