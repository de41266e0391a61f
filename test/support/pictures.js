import sharp from 'sharp';

export const RED = [220, 30, 30];
export const GREEN = [30, 180, 60];
export const BLUE = [30, 60, 220];
const YELLOW = [240, 220, 30];
export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];

/** A picture from a function of x and y, each 0–1, to a colour. */
export function paint(width, height, colourAt) {
  const channels = colourAt(0, 0, 0, 0).length;
  const data = Buffer.alloc(width * height * channels);
  for (let y = 0, at = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      for (const value of colourAt(x / width, y / height, x, y)) data[at++] = value;
    }
  }
  return sharp(data, { raw: { width, height, channels } });
}

export const plain = ([r, g, b], width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: { r, g, b } } });

export const QUARTERS = [RED, GREEN, BLUE, YELLOW];

/** Red and green above blue and yellow, so any turn or mirror shows. */
export const quartered = (width, height) =>
  paint(width, height, (x, y) => QUARTERS[(y < 0.5 ? 0 : 2) + (x < 0.5 ? 0 : 1)]);

export async function asFile(picture, format = 'jpeg', options = {}) {
  const quality = format === 'png' ? {} : { quality: 95 };
  const buffer = await picture.toFormat(format, { ...quality, ...options }).toBuffer();
  return { name: `photo.${format}`, mimeType: `image/${format}`, buffer };
}

export const plainFiles = (...colours) =>
  Promise.all(colours.map((colour) => asFile(plain(colour))));

/** Colours that can be told apart. */
export const shades = (count) =>
  Array.from({ length: count }, (_, i) => [20 + i * 15, 240 - i * 15, (i * 85) % 255]);

export async function decode(input) {
  const { data, info } = await sharp(input)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = (x, y) => [
    ...data.subarray((y * info.width + x) * 3, (y * info.width + x) * 3 + 3),
  ];
  return {
    data,
    pixel,
    size: [info.width, info.height],
    /** The colour at a fraction of the width and height. */
    at: (x, y) => pixel(Math.floor(x * info.width), Math.floor(y * info.height)),
  };
}
