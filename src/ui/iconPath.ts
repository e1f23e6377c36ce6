import type { LucideIconData } from '@lucide/icons';

type Attributes = Record<string, string>;

function roundedBox(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const SHAPES: Record<string, (attributes: Attributes) => string> = {
  // A path may open with a relative move, which must not start from the shape before it.
  path: ({ d }) => `M0 0${d}`,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  rect: ({ x, y, width, height, rx = 0 }) => roundedBox(+x!, +y!, +width!, +height!, +rx),
  circle: ({ cx, cy, r }) => roundedBox(+cx! - +r!, +cy! - +r!, 2 * +r!, 2 * +r!, +r!),
};

/** An icon's shapes as one path, since on a phone each shape would be a native view. */
export function iconPath({ node }: LucideIconData): string {
  return node.map(([shape, attributes]) => SHAPES[shape]!(attributes)).join('');
}
