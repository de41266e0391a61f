import type { Sample } from './samples';

export const LANDSCAPES: Sample[] = [
  {
    title: 'Mountain lake',
    width: 2400,
    height: 1600,
    paint({ sky, glow, disc, ridge, box, pine, times, any }) {
      sky(['#5b86b8', '#c9b6cf', '#ffd9b0'], 0, 44);
      glow(58, 20, 26, '#fff0cf');
      disc(58, 18, 4.5, '#fff8e6');
      ridge(27, 5, 0.52, ['#8c86b4', '#d9b4b8']);
      ridge(34, 4, 0.5, ['#5a6594', '#9d8fb0']);
      ridge(41, 2, 0.5, ['#33486e', '#55628c']);
      sky(['#f0c4ac', '#6f8db6', '#274868'], 44);
      times(46, (row) => {
        const wide = any(2, 9 + row / 5);
        box(58 - wide / 2 + any(-2, 2), 44.5 + row * 0.45, wide, 0.16, '#fff3dc99', 1);
      });
      disc(14, 69, 34, '#14293a', 8);
      times(11, (tree) => pine(tree * 3.6, 64 + tree / 5, any(17, 24) - tree, '#14293a'));
    },
  },
  {
    title: 'Dunes',
    width: 2000,
    height: 1500,
    paint({ sky, glow, disc, shape }) {
      sky(['#2f8f9d', '#9fd3c7', '#fbe7c0'], 0, 50);
      glow(36, 20, 20, '#fffbe8');
      disc(36, 20, 6, '#fffdf3');
      shape('M0 44Q20 34 40 42T72 32Q88 36 100 43V76H0Z', '#f4b97a');
      shape('M72 32Q66 42 80 47T100 60V43Q88 36 72 32Z', '#c97c54');
      shape('M0 58Q20 52 34 43Q60 50 100 64V76H0Z', '#ee9d57');
      shape('M34 43Q42 53 30 59T34 76H0V58Q20 52 34 43Z', '#a9553d');
      shape('M20 76Q56 70 78 60Q90 62 100 67V76Z', '#dc7f42');
      shape('M78 60Q74 68 88 76H100V67Q90 62 78 60Z', '#873f34');
    },
  },
  {
    title: 'Northern lights',
    width: 1500,
    height: 2000,
    paint({ sky, stars, box, ridge, pine, times, any, shape, glow }) {
      sky(['#080f2b', '#0f2c4c', '#1a5a66']);
      stars(170, 100);
      times(330, (ray) => {
        const x = ray * 0.32 - 3;
        const foot = 74 - x * 0.24 + Math.sin(x / 11) * 9;
        const tall = any(34, 48);
        box(x, foot - tall, 1.6, tall, ['#a05bff00', '#6d7dff0e', '#3dffb03a', '#3dffb000']);
      });
      ridge(94, 6, 0.52, ['#6d9fb5', '#1c405c']);
      ridge(107, 2, 0.3, '#0c2138');
      times(16, (tree) => pine(tree * 6.6, 111, any(10, 21), '#071626'));
      glow(54, 112, 16, '#ff9d42');
      shape('M46 116 54 105 62 116Z', '#ffc46b');
      shape('M52 116 54 108 56 116Z', '#d9702c');
    },
  },
  {
    title: 'Lavender rows',
    width: 2400,
    height: 1350,
    paint({ sky, glow, disc, ridge, times, any, box }) {
      sky(['#7f9bd6', '#f7c6c5', '#ffe6b8'], 0, 28);
      glow(50, 22, 20, '#fff3c9');
      ridge(24, 1.4, 0.4, '#8f8bb8');
      sky(['#7d7a5a', '#33402f'], 27);
      box(63.6, 22, 0.8, 5.4, '#34402f');
      times(26, () => disc(64 + any(-3, 3), 20 + any(-2, 2), any(1, 1.9), ['#62794a', '#354a35']));
      times(44, (step) => {
        const near = 0.07 + (step / 43) ** 2;
        times(81, (row) => {
          const x = 50 + (row - 40) * 19 * near + any(-1, 1) * near;
          if (Math.abs(x - 50) < 60)
            disc(
              x,
              25 + near * 32,
              7 * near,
              ['#c6a0f0', '#6a45b0', '#402a78'],
              any(3, 4.4) * near,
            );
        });
      });
    },
  },
  {
    title: 'Misty forest',
    width: 1600,
    height: 2000,
    paint({ sky, disc, pine, times, any }) {
      sky(['#f3eedb', '#cfe0d0']);
      disc(66, 30, 12, '#f0b78a');
      ['#aec8b8', '#86ab9b', '#5b8a7c', '#35645b', '#173d39'].forEach((colour, depth) => {
        const ground = 60 + depth * 16;
        sky(['#f3f3e600', '#f3f3e6b0'], ground - 24, ground);
        times(26 - depth * 3, (tree) =>
          pine(
            tree * (4 + depth) + any(-1, 1),
            ground + any(0, 5),
            any(14, 22) + depth * 5,
            colour,
          ),
        );
        sky(colour, ground - 1);
      });
    },
  },
  {
    title: 'Ridge panorama',
    width: 3600,
    height: 1200,
    paint({ sky, glow, disc, ridge }) {
      sky(['#e9737e', '#fbb385', '#ffe7b3'], 0, 22);
      glow(52, 12, 14, '#fff6d6');
      disc(52, 11, 3.2, '#fffaf0');
      ['#e8938c', '#bf6f8a', '#8a527f', '#553a68', '#2c2547'].forEach((colour, depth) =>
        ridge(16 + depth * 3.8, 1.5, 0.62, colour),
      );
    },
  },
];
