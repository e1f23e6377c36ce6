import { area, line } from 'd3-shape';

export type Point = [x: number, y: number];

export function linePath(points: Point[]): string {
  return line()(points) ?? '';
}

/** The area between a line and the level `floor`. */
export function areaPath(points: Point[], floor: number): string {
  return area().y0(floor)(points) ?? '';
}

export function barPath(left: number, right: number, top: number, floor: number): string {
  return areaPath(
    [
      [left, top],
      [right, top],
    ],
    floor,
  );
}
