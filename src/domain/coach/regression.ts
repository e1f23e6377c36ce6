/**
 * A Bayesian straight-line fit, y = level + slope × x, for groups nested in groups. Each group has a
 * level of its own near its parent's, and all share one slope.
 */

/** Sums over observations, each weighted by one over its variance. */
export interface Evidence {
  weight: number;
  x: number;
  xx: number;
  y: number;
  xy: number;
}

export interface Belief {
  mean: number;
  variance: number;
}

export interface Line {
  level: number;
  slope: number;
  varianceAt: (x: number) => number;
}

export function observed(x: number, y: number, variance: number): Evidence {
  const weight = 1 / variance;
  return { weight, x: weight * x, xx: weight * x * x, y: weight * y, xy: weight * x * y };
}

export function pooled(parts: readonly Evidence[]): Evidence {
  const total = { weight: 0, x: 0, xx: 0, y: 0, xy: 0 };
  for (const { weight, x, xx, y, xy } of parts) {
    total.weight += weight;
    total.x += x;
    total.xx += xx;
    total.y += y;
    total.xy += xy;
  }
  return total;
}

/** What a group says about its parent, from whose level its own differs with this variance. */
export function aboutParent({ weight, x, xx, y, xy }: Evidence, variance: number): Evidence {
  const kept = 1 / (1 + weight * variance);
  return {
    weight: kept * weight,
    x: kept * x,
    xx: xx - kept * variance * x * x,
    y: kept * y,
    xy: xy - kept * variance * x * y,
  };
}

export function fitLevel({ weight, x, y }: Evidence, prior: Belief, slope: number): Belief {
  const variance = 1 / (weight + 1 / prior.variance);
  return { mean: variance * (y - slope * x + prior.mean / prior.variance), variance };
}

export function fitLine(evidence: Evidence, prior: { level: Belief; slope: Belief }): Line {
  const { x, xx, xy } = evidence;
  const flat = fitLevel(evidence, prior.level, 0);
  const slopeVariance = 1 / (xx - x * x * flat.variance + 1 / prior.slope.variance);
  const slope = slopeVariance * (xy - x * flat.mean + prior.slope.mean / prior.slope.variance);
  return {
    level: fitLevel(evidence, prior.level, slope).mean,
    slope,
    varianceAt: (at) => flat.variance + (at - x * flat.variance) ** 2 * slopeVariance,
  };
}
