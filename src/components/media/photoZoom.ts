export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the photo's centre from the centre of the view. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

function clampOffset(offset: number, photoLength: number, viewLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - viewLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the photo back so that no edge that is outside the view at its centre comes into it. */
export function clampZoom({ scale, x, y }: Zoom, view: Size, photo: Size): Zoom {
  'worklet';
  const displayScale = Math.min(view.width / photo.width, view.height / photo.height) * scale;
  return {
    scale,
    x: clampOffset(x, photo.width * displayScale, view.width),
    y: clampOffset(y, photo.height * displayScale, view.height),
  };
}

/** Multiplies the scale by `factor` and keeps the part of the photo under `focus` where it is. */
export function scaleAroundPoint(zoom: Zoom, factor: number, focus: Point, view: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const focusX = focus.x - view.width / 2;
  const focusY = focus.y - view.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
