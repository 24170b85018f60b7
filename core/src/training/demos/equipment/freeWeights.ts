import type { Attachment, AxisName, MountPoint } from './attachments';

const BAR_RADIUS = 1.5;
const PLATE_THICKNESS = 6;
const SLEEVE_LENGTH = 13;

export function createBar(at: MountPoint, halfLength: number, radius = BAR_RADIUS): Attachment[] {
  const axis = at.side === 'center' ? 'across' : 'lateral';
  // Two halves, because the far one is drawn behind the trunk.
  return [
    { kind: 'capsule', at, axis, start: -halfLength, end: 0, radius },
    { kind: 'capsule', at, axis, start: 0, end: halfLength, radius },
  ];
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
    ...createBar(at, halfLength),
    { ...plate, start: -collar - PLATE_THICKNESS, end: -collar },
    { ...plate, start: collar, end: collar + PLATE_THICKNESS, overlay: 'translucent' },
  ];
}

export function createTrapBar(at: MountPoint): Attachment[] {
  const createTube = (from: MountPoint['offset'], to: MountPoint['offset']): Attachment => ({
    kind: 'link',
    at: { ...at, offset: from },
    to: { ...at, offset: to },
    radius: BAR_RADIUS,
  });
  const frame = [1, -1].flatMap((sign) => [
    createTube({ z: sign * 66 }, { z: sign * 42 }),
    createTube({ z: sign * 42 }, { x: 27, z: sign * 20 }),
    createTube({ z: sign * 42 }, { x: -27, z: sign * 20 }),
    createTube({ x: sign * 27, z: sign * 20 }, { x: sign * 27, z: -sign * 20 }),
  ]);
  return [...frame, ...createBarbell(at, 66, 21).filter((part) => part.kind === 'cylinder')];
}

export function createDumbbell(at: MountPoint, axis: AxisName): Attachment[] {
  return [
    { kind: 'capsule', at, axis, start: -8, end: 8, radius: BAR_RADIUS },
    { kind: 'cylinder', at, axis, start: -14, end: -7, radius: 7 },
    { kind: 'cylinder', at, axis, start: 7, end: 14, radius: 7, overlay: at.side === 'right' ? 'opaque' : undefined },
  ];
}

/** The bell continues the forearm when `isSwung`; otherwise it hangs. */
export function createKettlebell(at: MountPoint, isSwung: boolean): Attachment[] {
  const axis = isSwung ? 'limb' : 'vertical';
  const distance = isSwung ? 14 : -14;
  const overlay = at.side === 'left' ? undefined : 'opaque';
  return [
    { kind: 'capsule', at, axis, start: 0, end: distance, radius: 5.4 },
    { kind: 'capsule', at, axis, start: distance, end: distance, radius: 9.5, overlay },
  ];
}

export function createSphere(at: MountPoint, radius: number): Attachment[] {
  return [{ kind: 'capsule', at, axis: 'vertical', start: 0, end: 0, radius }];
}

export function createDisc(at: MountPoint, axis: AxisName, radius: number): Attachment[] {
  return [{ kind: 'cylinder', at, axis, start: -2.2, end: 2.2, radius }];
}
