import { autoPlace, blankCollage } from '@/collage/edits';
import { gridLayout } from '@/collage/grid';
import { createDecodeQueue } from '@/services/decodeQueue';
import { createCapture } from '@/services/device/capture';
import { files } from '@/services/device/files';
import { gallery } from '@/services/device/gallery';
import { imaging } from '@/services/device/imaging';
import { picker } from '@/services/device/picker';
import { system } from '@/services/device/system';
import { createExporter } from '@/services/exporter';
import { importPhoto } from '@/services/importPhoto';
import { createTiles } from '@/services/tiles';

import { phone } from '../fakes/phone/state';

/** As a camera takes them: every third is a portrait, which EXIF turns. */
export function cameraPhotos(count, megapixels = 12) {
  const [long, short] = [4000, 3000].map((side) => Math.round(side * Math.sqrt(megapixels / 12)));
  return Array.from({ length: count }, (_, index) =>
    index % 3 === 1 ? { width: short, height: long, turned: true } : { width: long, height: short },
  );
}

/** The photos in order, in a square grid. */
export function placed(photos, rows, cols) {
  const blank = blankCollage({ layout: gridLayout({ rows, cols }), aspect: '1:1', fit: 'crop' }, 0);
  return { photos, collage: autoPlace({ photos, collage: blank }) };
}

/** One project's import and export, through the real services over the fake libraries. */
export function createDeviceProject() {
  const services = { files, imaging, gallery, system, capture: createCapture('tmpfile') };
  const decodeQueue = createDecodeQueue(services);
  const folder = system.newId();
  const uris = {};

  return {
    folder,
    uris,
    decodeQueue,
    tiles: createTiles(files, decodeQueue, folder),
    exporter: createExporter(services, decodeQueue),

    async importPhotos(picks, job) {
      phone.picks = picks;
      const { signal } = new AbortController();
      const importing = (await picker.pick(picks.length)).map(async (picked) => {
        const id = system.newId();
        const made = await importPhoto(files, decodeQueue, { picked, id, folder, signal, ...job });
        uris[id] = made.uris;
        return made.photo;
      });
      return Promise.all(importing);
    },
  };
}
