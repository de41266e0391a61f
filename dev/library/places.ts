import type { Sample } from './samples';

export const PLACES: Sample[] = [
  {
    title: 'Lighthouse',
    width: 1500,
    height: 2250,
    paint({ sky, disc, box, shape, glow, times, any }) {
      sky(['#3fa7d6', '#a8e0ee', '#fdf3dc'], 0, 104);
      times(22, (puff) =>
        disc(
          (puff % 2 ? 16 : 86) + any(-12, 12),
          (puff % 2 ? 64 : 44) + any(-2, 2),
          any(4, 8),
          '#ffffffd0',
          any(2, 3.6),
        ),
      );
      sky(['#2b93b5', '#0f5678'], 103);
      times(50, () => box(any(-4, 100), any(105, 150), any(2, 8), 0.3, '#ffffff70', 1));
      shape('M44 50H56L60 110H40Z', '#fffaf0');
      shape('M43.2 62H56.8L57.6 74H42.4ZM41.6 86H58.4L59.2 98H40.8Z', '#de4b3f');
      shape('M52 50H56L60 110H54Z', '#12304a22');
      glow(50, 43, 14, '#fff2a8');
      box(45.5, 39, 9, 9, '#ffe98f');
      shape('M42 48H58V50.5H42ZM45 39H46V48H45ZM49.6 39H50.4V48H49.6ZM54 39H55V48H54Z', '#263b4d');
      shape('M43 39.5 50 31 57 39.5Z', '#de4b3f');
      box(48, 102, 4, 8, '#263b4d', [2, 2, 0, 0]);
      shape('M0 124 14 116 28 109H70L78 119 84 136 94 151H0Z', '#5d5a5e');
      shape('M0 122Q20 105 50 107T73 113Q40 116 0 134Z', '#6f9e58');
      shape('M60 116 78 119 84 136 94 151H52L64 134Z', '#45434b');
    },
  },
  {
    title: 'Balloons',
    width: 1800,
    height: 1800,
    paint({ sky, glow, ridge, at, shape, box }) {
      sky(['#8ec5e6', '#f6d5d0', '#ffe9c2']);
      glow(20, 78, 40, '#fff6d8');
      ridge(80, 3, 0.45, ['#d9a5a0', '#efc4a8']);
      ridge(90, 3, 0.45, ['#a56f78', '#c48b7e']);
      const balloon = (x: number, y: number, scale: number, colour: string): void =>
        at(x, y, scale, 0, () => {
          [10, 7.4, 4.6, 1.6].forEach((w, band) =>
            shape(
              `M${-w / 5} 13C${-w / 2} 8 ${-w} 5 ${-w} 0A${w} 10 0 0 1 ${w} 0C${w} 5 ${w / 2} 8 ${w / 5} 13Z`,
              band % 2 ? '#fff4e0' : colour,
            ),
          );
          shape('M-2 13-1.2 16H-1L-1.7 13ZM2 13 1.2 16H1L1.7 13Z', '#5b4036');
          box(-1.4, 15.6, 2.8, 2.2, '#7a5340', 0.5);
        });
      balloon(16, 56, 0.55, '#e9a93f');
      balloon(80, 54, 0.95, '#2f8f9d');
      balloon(84, 18, 0.4, '#7b62b0');
      balloon(44, 34, 2.1, '#e2574c');
    },
  },
  {
    title: 'City at dusk',
    width: 2400,
    height: 1600,
    paint({ sky, stars, disc, box, times, any }) {
      sky(['#1c1f4d', '#6b3f86', '#f08372', '#ffc78a']);
      stars(60, 22);
      disc(68, 13, 3.6, '#fff1d6');
      times(24, (block) => box(block * 4.3, any(28, 44), any(3.5, 6), 40, '#6d4478'));
      times(14, (block) => {
        const [x, top] = [block * 7.3, block === 6 ? 18 : any(30, 50)];
        box(x, top, 6.5, 50, ['#2a2450', '#15142e']);
        box(x + 3.1, top - 3, 0.25, block % 3 ? 0 : 3, '#2a2450');
        times(100, (pane) => {
          if (any(0, 1) > 0.55)
            box(
              x + 0.8 + (pane % 4) * 1.35,
              top + 1.4 + Math.floor(pane / 4) * 2,
              0.75,
              1,
              '#ffd98a',
            );
        });
      });
    },
  },
  {
    title: 'Beach from above',
    width: 1350,
    height: 2400,
    paint({ sky, ridge, at, shape, disc, box, times }) {
      sky(['#066c8c', '#12a5b4', '#7fe0d2'], 0, 90);
      ridge(58, 3, 0.4, ['#ffffff70', '#ffffff00']);
      ridge(76, 3, 0.42, '#ffffff');
      ridge(83, 2.5, 0.3, ['#d9bd92', '#f7e4c0']);
      at(66, 46, 1, 0.6, () => disc(0, 0, 2, '#ffd24d', 7));
      const parasol = (x: number, y: number, colour: string): void => {
        at(x + 9, y, 1, 0.2, () => box(0, 0, 7, 15, `${colour}aa`, 0.6));
        disc(x + 3, y + 4, 11, '#7a5a2a30');
        times(10, (rib) =>
          at(x, y, 1.15, (rib * Math.PI) / 5, () =>
            shape('M0 0 9.51-3.09V3.09Z', rib % 2 ? '#fffdf6' : colour),
          ),
        );
      };
      parasol(24, 108, '#ee5f52');
      parasol(68, 120, '#1f8fb0');
      parasol(36, 152, '#f2ab2e');
    },
  },
  {
    title: 'Courtyard arch',
    width: 1600,
    height: 2000,
    paint({ sky, box, disc, shape, times, at }) {
      const arch = [30, 30, 0, 0];
      sky(['#eba283', '#d97f63']);
      box(24, 20, 52, 84, '#b75c48', arch);
      box(29, 22, 47, 82, ['#59b3d9', '#d5f0f0', '#fff3d9'], arch);
      disc(60, 50, 6, '#fffbea');
      box(29, 74, 47, 30, ['#2487ad', '#59c1c9']);
      shape('M43 72V62L48 72ZM42.4 72V65L39 72ZM38.5 72.8H48.5L47 75H40Z', '#ffffff');
      times(5, (step) =>
        box(29 - step * 8, 94 + step * 6.5, 47 + step * 16, 6.6, ['#fbe3cc', '#dfa98b']),
      );
      times(9, (leaf) =>
        at(14, 97, 1, (leaf - 4) * 0.24, () =>
          disc(0, -14, 2.2, leaf % 2 ? '#2f6b4f' : '#4c8f62', 14),
        ),
      );
      shape('M6 95H22L19.5 112H8.5Z', '#2b4f8f');
    },
  },
];
