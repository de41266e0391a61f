/** One colour, or several blended from top to bottom. */
type Ink = string | string[];

export interface Brush {
  /** A repeatable random number in a range. */
  any(low: number, high: number): number;
  times(count: number, stroke: (index: number) => void): void;
  sky(ink: Ink, top?: number, bottom?: number): void;
  box(
    x: number,
    y: number,
    width: number,
    height: number,
    ink: Ink,
    radius?: number | number[],
  ): void;
  disc(x: number, y: number, radius: number, ink: Ink, tall?: number, turn?: number): void;
  /** `colour` is six-digit hex. */
  glow(x: number, y: number, radius: number, colour: string): void;
  /** An SVG path. */
  shape(path: string, colour: string): void;
  ridge(y: number, rise: number, roughness: number, ink: Ink): void;
  pine(x: number, y: number, height: number, colour: string): void;
  stars(count: number, bottom: number): void;
  at(x: number, y: number, scale: number, turn: number, stroke: () => void): void;
}

export function createBrush(context: CanvasRenderingContext2D, height: number): Brush {
  let seed = 2718;
  const any: Brush['any'] = (low, high) => {
    seed = (seed * 48271) % 2147483647;
    return low + ((high - low) * seed) / 2147483647;
  };
  const times: Brush['times'] = (count, stroke) =>
    Array.from({ length: count }, (_, index) => stroke(index));

  function fill(ink: Ink, top: number, bottom: number, trace: () => void): void {
    const blend = context.createLinearGradient(0, top, 0, bottom);
    [ink]
      .flat()
      .forEach((colour, index, all) =>
        blend.addColorStop(index / Math.max(1, all.length - 1), colour),
      );
    context.fillStyle = typeof ink === 'string' ? ink : blend;
    context.beginPath();
    trace();
    context.fill();
  }

  const brush: Brush = {
    any,
    times,
    sky: (ink, top = 0, bottom = height + 1) => brush.box(0, top, 100, bottom - top, ink),
    box: (x, y, wide, tall, ink, radius) =>
      fill(ink, y, y + tall, () => context.roundRect(x, y, wide, tall, radius)),
    disc: (x, y, radius, ink, tall = radius, turn = 0) =>
      fill(ink, y - tall, y + tall, () =>
        context.ellipse(x, y, radius, tall, turn, 0, 2 * Math.PI),
      ),
    stars: (count, bottom) =>
      times(count, () => brush.disc(any(0, 100), any(0, bottom), any(0.05, 0.22), '#ffffffcc')),

    glow(x, y, radius, colour) {
      const light = context.createRadialGradient(x, y, 0, x, y, radius);
      light.addColorStop(0, `${colour}cc`);
      light.addColorStop(1, `${colour}00`);
      context.fillStyle = light;
      context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
    },

    shape(path, colour) {
      context.fillStyle = colour;
      context.fill(new Path2D(path));
    },

    ridge(y, rise, roughness, ink) {
      const phases = Array.from({ length: 6 }, () => any(0, 7));
      const lift = (x: number): number =>
        phases.reduce(
          (sum, phase, octave) =>
            sum + Math.sin(x * 0.06 * 2.1 ** octave + phase) * roughness ** octave,
          0,
        );
      fill(ink, y - rise, y + 4 * rise, () => {
        context.moveTo(0, height + 1);
        times(401, (step) => context.lineTo(step / 4, y - rise * lift(step / 4)));
        context.lineTo(100, height + 1);
      });
    },

    pine: (x, y, tall, colour) =>
      brush.at(x, y, tall / 20, 0, () =>
        brush.shape(
          'M0-20 2.4-14H1.3L3.8-8.5H2.2L5-2.5H.5V3H-.5V-2.5H-5L-2.2-8.5H-3.8L-1.3-14H-2.4Z',
          colour,
        ),
      ),

    at(x, y, scale, turn, stroke) {
      context.save();
      context.translate(x, y);
      context.scale(scale, scale);
      context.rotate(turn);
      stroke();
      context.restore();
    },
  };
  return brush;
}
