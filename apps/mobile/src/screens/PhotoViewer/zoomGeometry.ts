// These functions run on the UI thread. Points are relative to the centre of the viewport.

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about its centre, then translated by `x` and `y`. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

// A worklet can only call the worklets defined above it.
function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Multiplies the scale by `factor`, within its limits, without moving what is under `focus`. */
export function scaleAroundPoint(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * appliedFactor,
    y: focus.y + (zoom.y - focus.y) * appliedFactor,
  };
}

/** Stops each edge of the photo at the viewport's, and centres an axis on which the photo fits. */
export function limitTranslation({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const fittingScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * fittingScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * fittingScale * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
