import type { Attachment, AxisName, MountPoint } from './attachments';

const BAR_RADIUS = 1.5;
const PLATE_THICKNESS = 6;
const SLEEVE_LENGTH = 13;

export function createBar(at: MountPoint, halfLength: number, radius = BAR_RADIUS): Attachment[] {
  const axis = at.side === 'center' ? 'across' : 'lateral';
  return [{ kind: 'capsule', at, axis, start: -halfLength, end: halfLength, radius }];
}

export function createBarbell(at: MountPoint, halfLength: number, plateRadius: number): Attachment[] {
  const plate = {
    kind: 'cylinder',
    at,
    axis: at.side === 'center' ? 'across' : 'lateral',
    radius: plateRadius,
  } as const;
  const collar = halfLength - SLEEVE_LENGTH;
  return [
    { ...plate, start: -collar - PLATE_THICKNESS, end: -collar, depth: 'far' },
    ...createBar(at, halfLength),
    { ...plate, start: collar, end: collar + PLATE_THICKNESS, depth: 'translucent' },
    { ...plate, start: collar + PLATE_THICKNESS, end: halfLength, radius: 3.4, depth: 'near' },
  ];
}

export function createTrapBar(at: MountPoint): Attachment[] {
  const createTube = (from: MountPoint['offset'], to: MountPoint['offset']): Attachment => ({
    kind: 'link',
    at: { ...at, offset: from },
    to: { ...at, offset: to },
    radius: BAR_RADIUS,
    depth: (from?.z ?? 0) < 0 || (from?.x ?? 0) < 0 ? 'far' : undefined,
  });
  const frame = [1, -1].flatMap((sign) => [
    createTube({ z: sign * 66 }, { z: sign * 42 }),
    createTube({ z: sign * 42 }, { x: 27, z: sign * 20 }),
    createTube({ z: sign * 42 }, { x: -27, z: sign * 20 }),
    createTube({ x: sign * 27, z: 20 }, { x: sign * 27, z: -20 }),
  ]);
  return [...frame, ...createBarbell(at, 66, 21).filter((part) => part.kind === 'cylinder')];
}

export function createDumbbell(at: MountPoint, axis: AxisName): Attachment[] {
  return [
    { kind: 'capsule', at, axis, start: -8, end: 8, radius: BAR_RADIUS },
    { kind: 'cylinder', at, axis, start: -15, end: -8, radius: 7 },
    { kind: 'cylinder', at, axis, start: 8, end: 15, radius: 7, depth: at.side === 'right' ? 'near' : undefined },
  ];
}

/** The bell continues the forearm when `isSwung`; otherwise it hangs. */
export function createKettlebell(at: MountPoint, isSwung: boolean): Attachment[] {
  const depth = at.side === 'left' ? undefined : 'near';
  return [
    {
      kind: 'kettlebell',
      at,
      axis: isSwung ? 'limb' : 'vertical',
      start: 0,
      end: isSwung ? 17 : -17,
      radius: 9.5,
      depth,
    },
  ];
}

export function createSphere(at: MountPoint, radius: number): Attachment[] {
  return [{ kind: 'capsule', at, axis: 'vertical', start: 0, end: 0, radius }];
}

export function createDisc(at: MountPoint, axis: AxisName, radius: number): Attachment[] {
  return [{ kind: 'cylinder', at, axis, start: -2.2, end: 2.2, radius }];
}
