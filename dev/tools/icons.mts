import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

interface Variant {
  path: string;
  side: number;
  /** How much of the width the mark takes. Android masks all but a central circle of 61%. */
  share: number;
  ground?: string;
  recolour?: [from: RegExp, to: string];
}

const PAPER = '#FCFBF7';

const VARIANTS: Variant[] = [
  { path: 'assets/icon.png', side: 1024, share: 0.68, ground: PAPER },
  { path: 'assets/adaptive-icon.png', side: 1024, share: 0.46 },
  { path: 'assets/monochrome-icon.png', side: 1024, share: 0.46, recolour: [/#\w{6}/g, '#000000'] },
  { path: 'assets/splash.png', side: 1024, share: 0.8 },
  { path: 'assets/splash-dark.png', side: 1024, share: 0.8, recolour: [/#758C71/g, '#A2B59F'] },
  { path: 'dev/public/favicon.png', side: 96, share: 0.84, ground: PAPER },
];

const mark = await readFile('assets/mark.svg', 'utf8');

for (const { path, side, share, ground, recolour } of VARIANTS) {
  const centred = `<svg x="${(side * (1 - share)) / 2}" width="${side * share}" height="${side}" `;
  const inner = (recolour ? mark.replace(...recolour) : mark).replace('<svg ', centred);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${inner}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(path);
}
