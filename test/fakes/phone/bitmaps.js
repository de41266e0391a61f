import { count, nativeWork, phone } from './state';

/** Counted until its last holder lets go. Android frees it some time after, when it collects garbage. */
export function allocate({ width, height }) {
  const gauge = phone.bitmapBytes;
  let holders = 1;
  const bitmap = {
    width,
    height,
    bytes: width * height * 4,
    retain() {
      holders += 1;
      return bitmap;
    },
    free() {
      if (--holders === 0) count(gauge, -bitmap.bytes);
    },
  };
  count(gauge, bitmap.bytes);
  return bitmap;
}

/** Both bitmaps exist while one is drawn into the other. */
export function redraw(bitmap, size) {
  const next = allocate(size);
  bitmap.free();
  return next;
}

/**
 * As Glide's Downsampler: reads the smallest halving that is large enough, scales that, and copies
 * it if EXIF turns it. iOS is taken to need as much.
 */
export async function decode({ width, height, turned }, scale, details) {
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const sample = 2 ** Math.floor(Math.log2(Math.min(width / size.width, height / size.height)));
  let bitmap = allocate({ width: Math.ceil(width / sample), height: Math.ceil(height / sample) });
  phone.decodes.push({ ...details, pixels: bitmap.width * bitmap.height });
  count(phone.decoding, 1);
  await nativeWork();
  count(phone.decoding, -1);
  if (bitmap.width !== size.width || bitmap.height !== size.height) bitmap = redraw(bitmap, size);
  return turned ? redraw(bitmap, size) : bitmap;
}
