import { CROSS, SPAN, type Divider } from './dividers';
import type { Point, Rect } from './model';
import { clamp, distance } from './rect';

const pointOn = ({ axis, position }: Divider, along: number): Point =>
  axis === 'x' ? { x: position, y: along } : { x: along, y: position };

function extentOf({ axis, bounds }: Divider): [number, number] {
  const start = bounds[CROSS[axis]];
  return [start, start + bounds[SPAN[CROSS[axis]]]];
}

/**
 * Where each divider's handle goes: at its middle, unless another handle or a crossing divider is
 * within `clearance` of that, and then beside the middle of a cell that it borders, or further along.
 */
export function placeHandles(dividers: Divider[], areas: Rect[], clearance: number): Point[] {
  const handles: Point[] = [];
  for (const divider of dividers) {
    const { axis, position } = divider;
    const [start, end] = extentOf(divider);
    const middle = (start + end) / 2;
    const crossings = dividers
      .filter(
        (other) =>
          other.axis !== axis && extentOf(other)[0] < position && extentOf(other)[1] > position,
      )
      .map((other) => pointOn(divider, other.position));
    const besideCells = areas
      .filter((area) => area[axis] === position)
      .map((area) => area[CROSS[axis]] + area[SPAN[CROSS[axis]]] / 2)
      .filter((along) => along > start && along < end)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
    const room = (along: number): number =>
      Math.min(
        clearance,
        ...[...handles, ...crossings].map((other) => distance(other, pointOn(divider, along))),
      );
    const staggered = [-1, 1, -2, 2]
      .map((steps) => middle + steps * clearance)
      .filter((along) => along > start + clearance / 2 && along < end - clearance / 2);
    const best = [...besideCells, ...staggered].reduce(
      (a, b) => (room(b) > room(a) ? b : a),
      middle,
    );
    handles.push(pointOn(divider, best));
  }
  return handles;
}

/** The divider that a touch means: any within `reach` of it, and of those the one whose line and handle are nearest. */
export function dividerAt(
  dividers: Divider[],
  handles: Point[],
  touch: Point,
  reach: number,
): Divider | undefined {
  return dividers
    .map((divider, index) => {
      const onLine = pointOn(divider, clamp(touch[CROSS[divider.axis]], ...extentOf(divider)));
      return {
        divider,
        toLine: distance(touch, onLine),
        toHandle: distance(touch, handles[index] ?? onLine),
      };
    })
    .filter(({ toLine }) => toLine <= reach)
    .map(({ divider, toLine, toHandle }) => ({
      divider,
      score: toLine + Math.min(toHandle, reach),
    }))
    .sort((a, b) => a.score - b.score)[0]?.divider;
}
