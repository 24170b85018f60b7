import { computeDirection, computeDotProduct, rotateBasis, WORLD_BASIS } from './vectors';
import type { Basis, Vector } from './vectors';

/** A tapered capsule, or a cylinder when its ends are flat. */
interface Rod {
  from: Vector;
  to: Vector;
  fromRadius: number;
  toRadius: number;
  hasFlatEnds: boolean;
}

interface Quadrilateral {
  corners: [Vector, Vector, Vector, Vector];
}

export type Solid = Rod | Quadrilateral;

/** SVG user space: y points down. */
interface ScreenPoint {
  x: number;
  y: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** On Android, react-native-svg replaces an arc radius of 0 with the chord's width. */
const MIN_CAP_RATIO = 0.03;

/** An orthographic camera. `forward` maps to the screen's x axis, and `right` points at the viewer. */
export function createCamera(yawDegrees: number, pitchDegrees: number): Basis {
  return rotateBasis(rotateBasis(WORLD_BASIS, 'up', yawDegrees), 'forward', -pitchDegrees);
}

export function createCapsule(from: Vector, to: Vector, fromRadius: number, toRadius?: number): Solid {
  'worklet';
  return { from, to, fromRadius, toRadius: toRadius ?? fromRadius, hasFlatEnds: false };
}

export function createCylinder(from: Vector, to: Vector, radius: number): Solid {
  'worklet';
  return { from, to, fromRadius: radius, toRadius: radius, hasFlatEnds: true };
}

function projectPoint(point: Vector, camera: Basis): ScreenPoint {
  'worklet';
  return { x: computeDotProduct(point, camera.forward), y: -computeDotProduct(point, camera.up) };
}

function formatPair(first: number, second: number): string {
  'worklet';
  return `${Math.round(first * 100) / 100} ${Math.round(second * 100) / 100}`;
}

function formatPolarPoint(center: ScreenPoint, radius: number, radians: number): string {
  'worklet';
  return formatPair(center.x + radius * Math.cos(radians), center.y + radius * Math.sin(radians));
}

function traceRod(rod: Rod, camera: Basis): string {
  'worklet';
  const { fromRadius, toRadius } = rod;
  const from = projectPoint(rod.from, camera);
  const to = projectPoint(rod.to, camera);
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length <= Math.abs(fromRadius - toRadius) + 0.1) {
    const center = fromRadius > toRadius ? from : to;
    const radius = Math.max(fromRadius, toRadius);
    const arc = `A${formatPair(radius, radius)} 0 0 1 `;
    const start = formatPolarPoint(center, radius, 0);
    return `M${start}${arc}${formatPolarPoint(center, radius, Math.PI)}${arc}${start}Z`;
  }

  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const tangentAngle = Math.acos((fromRadius - toRadius) / length);
  // A flat end projects to an ellipse whose minor axis shrinks as the rod turns side-on.
  const axisDepth = Math.abs(computeDotProduct(computeDirection(rod.from, rod.to), camera.right));
  const capRatio = rod.hasFlatEnds ? Math.max(MIN_CAP_RATIO, axisDepth) : 1;
  const rotation = ((heading * 180) / Math.PI).toFixed(2);
  const fromArc = `A${formatPair(fromRadius * capRatio, fromRadius)} ${rotation} ${fromRadius > toRadius ? 1 : 0} 1 `;
  const toArc = `A${formatPair(toRadius * capRatio, toRadius)} ${rotation} ${toRadius > fromRadius ? 1 : 0} 1 `;
  return (
    `M${formatPolarPoint(from, fromRadius, heading + tangentAngle)}` +
    `${fromArc}${formatPolarPoint(from, fromRadius, heading - tangentAngle)}` +
    `L${formatPolarPoint(to, toRadius, heading - tangentAngle)}` +
    `${toArc}${formatPolarPoint(to, toRadius, heading + tangentAngle)}Z`
  );
}

function traceQuadrilateral({ corners }: Quadrilateral, camera: Basis): string {
  'worklet';
  const first = projectPoint(corners[0], camera);
  const second = projectPoint(corners[1], camera);
  const third = projectPoint(corners[2], camera);
  const points = [first, second, third, projectPoint(corners[3], camera)];
  const isClockwise = (second.x - first.x) * (third.y - first.y) > (second.y - first.y) * (third.x - first.x);
  if (!isClockwise) points.reverse();
  return `M${points.map((point) => formatPair(point.x, point.y)).join('L')}Z`;
}

/** Returns an SVG subpath. It winds clockwise, so the nonzero fill rule draws concatenated subpaths as a union. */
export function traceSolid(solid: Solid, camera: Basis): string {
  'worklet';
  return 'corners' in solid ? traceQuadrilateral(solid, camera) : traceRod(solid, camera);
}

/** Returns spheres whose convex hull contains `solid`. */
export function listBoundingSpheres(solid: Solid): { center: Vector; radius: number }[] {
  if ('corners' in solid) return solid.corners.map((center) => ({ center, radius: 0 }));
  return [
    { center: solid.from, radius: solid.fromRadius },
    { center: solid.to, radius: solid.toRadius },
  ];
}

export function computeBounds(solids: Solid[], camera: Basis): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { center, radius } of solids.flatMap(listBoundingSpheres)) {
    const { x, y } = projectPoint(center, camera);
    bounds.left = Math.min(bounds.left, x - radius);
    bounds.top = Math.min(bounds.top, y - radius);
    bounds.right = Math.max(bounds.right, x + radius);
    bounds.bottom = Math.max(bounds.bottom, y + radius);
  }
  return bounds;
}
