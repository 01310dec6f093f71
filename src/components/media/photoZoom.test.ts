import { clampZoom, NO_ZOOM, scaleAroundPoint } from './photoZoom';

const VIEW = { width: 400, height: 800 };
const LANDSCAPE_PHOTO = { width: 2000, height: 1000 };

it('keeps the focused point in its position while scaling', () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 300, y: 400 }, VIEW)).toEqual({ scale: 2, x: -100, y: 0 });
});

it('never scales below the fitted size', () => {
  expect(scaleAroundPoint(NO_ZOOM, 0.5, { x: 0, y: 0 }, VIEW).scale).toBe(1);
});

it('stops a drag at the edge of the photo, and centres an axis on which the photo fits', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 300 }, VIEW, LANDSCAPE_PHOTO)).toEqual({ scale: 2, x: 200, y: 0 });
});
