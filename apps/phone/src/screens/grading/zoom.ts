/** Measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
  /** The photo's width ÷ height, once known. It is fitted whole, so it may not fill the frame. */
  photoAspect?: number;
}

/** How much the photo is enlarged, and where its middle lies. */
export interface Zoom extends Point {
  scale: number;
}

/** The fingers on the photo: their midpoint, and how far apart they are (0 for one finger). */
export interface Fingers extends Point {
  spread: number;
}

export const WHOLE_PHOTO: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

/** How a photo is first shown: as wide as the frame, though a tall one then runs past its top and bottom. */
export function fullWidth({ width, height, photoAspect }: Frame): Zoom {
  if (!photoAspect || !height) return WHOLE_PHOTO;
  return { ...WHOLE_PHOTO, scale: clamp(width / (height * photoAspect), 1, MAX_SCALE) };
}

export function fingersAt([first, second = first]: readonly [Point, Point?]): Fingers {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** The spot that was under the fingers stays under them, and the photo never leaves the frame. */
export function followFingers(
  zoom: Zoom,
  from: Fingers,
  to: Fingers,
  { width, height, photoAspect = width / height }: Frame,
): Zoom {
  const scale = clamp(from.spread ? (zoom.scale * to.spread) / from.spread : zoom.scale, 1, MAX_SCALE);
  const along = (axis: keyof Point, length: number, photoLength: number): number => {
    const slack = Math.max(0, scale * Math.min(length, photoLength) - length) / 2;
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -slack, slack);
  };
  return scale === 1
    ? WHOLE_PHOTO
    : { scale, x: along('x', width, height * photoAspect), y: along('y', height, width / photoAspect) };
}

export function zoomBy(zoom: Zoom, factor: number, frame: Frame): Zoom {
  return followFingers(zoom, { x: 0, y: 0, spread: 1 }, { x: 0, y: 0, spread: factor }, frame);
}
