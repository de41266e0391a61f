import type { Sample } from './samples';

const GOLDEN_ANGLE = 2.39996;

export const STILL_LIFES: Sample[] = [
  {
    title: 'Dahlia',
    width: 1800,
    height: 1800,
    paint({ sky, glow, at, shape, disc, times }) {
      sky(['#16332e', '#0b1a1c']);
      glow(50, 50, 60, '#3f6b52');
      times(170, (petal) => {
        const out = 1 - petal / 175;
        at(50, 50, 0.3 + out * 4.1, petal * GOLDEN_ANGLE, () => {
          shape('M0 0C-2.7-5-2.3-8.6 0-10.2 2.3-8.6 2.7-5 0 0Z', '#5a0b3340');
          shape(
            'M0 0C-2.4-5-2-8.4 0-10 2-8.4 2.4-5 0 0Z',
            `hsl(${338 + out * 12} 82% ${46 + out * 36}%)`,
          );
          shape('M0-3Q-.9-7 0-9.4Q.9-7 0-3Z', '#b3164f33');
        });
      });
      disc(50, 50, 2.2, '#ffcf5c');
    },
  },
  {
    title: 'Citrus',
    width: 2000,
    height: 1500,
    paint({ sky, disc, at, shape, times }) {
      sky(['#bfe5dc', '#8fcfc4']);
      const slice = (x: number, y: number, radius: number, rind: string, flesh: string): void => {
        disc(x + 1.2, y + 1.8, radius, '#1c5a5033');
        disc(x, y, radius, rind);
        disc(x, y, radius * 0.92, '#fff8e4');
        times(10, (part) =>
          at(x, y, radius / 10, x + (part * Math.PI) / 5, () =>
            shape('M.9 0 7.2-2.1Q8.5-2.2 8.5 0T7.2 2.1Z', flesh),
          ),
        );
      };
      slice(44, 36, 21, '#f58a1f', '#ffab3d');
      slice(80, 18, 15, '#f4826a', '#f4604f');
      slice(76, 58, 14, '#f2cb2a', '#fbe268');
      slice(12, 14, 13, '#f2cb2a', '#fbe268');
      slice(16, 62, 12, '#5ba33a', '#b3d968');
      slice(46, 73, 10, '#f4826a', '#f4604f');
      slice(50, 2, 9, '#5ba33a', '#b3d968');
    },
  },
  {
    title: 'Morning coffee',
    width: 1600,
    height: 2000,
    paint({ sky, box, disc, at, shape, times, any }) {
      sky(['#d9a96f', '#b9824c']);
      times(120, () => box(any(0, 100), any(-30, 120), 0.2, any(15, 60), '#6b3f1a22'));
      times(4, (plank) => box(12 + plank * 26, 0, 0.5, 126, '#6b3f1a66'));
      disc(53, 67, 38, '#3b1f0a38');
      disc(50, 62, 38, ['#4f9a9a', '#2f7479']);
      disc(52, 65, 28, '#10383d55');
      at(50, 62, 1, 0.5, () => box(22, -3.5, 15, 7, '#f5efe4', 3));
      disc(50, 62, 27, ['#ffffff', '#e9e0d0']);
      disc(50, 62, 23.5, ['#7a421c', '#b9783d']);
      times(5, (pour) =>
        at(50, 62 - pour * 0.6, 1.6 - pour * 0.27, 0, () =>
          shape('M0 10C-15 1-9-13 0-6 9-13 15 1 0 10Z', pour % 2 ? '#c9925a' : '#fff4e0'),
        ),
      );
    },
  },
  {
    title: 'Jellyfish',
    width: 1500,
    height: 2250,
    paint({ sky, glow, stars, disc, shape, times }) {
      sky(['#1288d4', '#0a3f9e', '#061545']);
      stars(90, 150);
      glow(50, 58, 44, '#6fc7ff');
      times(9, (arm) =>
        times(240, (bead) => {
          const x = 33 + arm * 4.2 + Math.sin(bead / 26 + arm) * (bead / 55);
          disc(
            x,
            64 + bead * (0.2 + (arm % 3) * 0.035),
            (arm % 2 ? 1.3 : 0.4) * (1 - bead / 270),
            '#ffd9ef38',
          );
        }),
      );
      shape(
        'M27 64C25 30 75 30 73 64Q68 70 62 66Q56 71 50 67Q44 71 38 66Q32 70 27 64Z',
        '#ffc9e6d8',
      );
      shape('M34 58C35 39 65 39 66 58Q50 64 34 58Z', '#ffffff70');
      times(3, (lobe) => disc(43 + lobe * 7, 53 - (lobe % 2) * 2, 3.2, '#ff86bd90'));
    },
  },
  {
    title: 'Palm leaves',
    width: 2400,
    height: 1600,
    paint({ sky, disc, at, shape, box, times }) {
      sky(['#f9d3c8', '#f3b1a6']);
      disc(52, 28, 17, '#fff0d9');
      const frond = (x: number, y: number, turn: number, colour: string): void =>
        at(x, y, 1, turn, () => {
          box(-0.25, -46, 0.5, 48, colour);
          times(40, (leaf) => {
            const along = Math.floor(leaf / 2) / 19;
            const lean = (leaf % 2 ? 1 : -1) * (1.15 - along * 0.95);
            at(0, -6 - along * 40, 1 + Math.sin(along * 2.9) * 0.8, lean, () =>
              shape('M0 0Q-1.1-5 0-10Q1.1-5 0 0Z', colour),
            );
          });
        });
      frond(4, 44, 0.75, '#79ab86');
      frond(98, 52, -0.6, '#5b9676');
      frond(22, 76, 0.4, '#2f735c');
      frond(80, 82, -0.4, '#17503f');
    },
  },
];
