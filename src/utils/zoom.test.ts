import { INITIAL_ZOOM, MAX_ZOOM_SCALE, panZoom, scaleZoom } from './zoom';

const viewport = { width: 400, height: 800 };

test('stops at the largest scale', () => {
  expect(scaleZoom(INITIAL_ZOOM, 100, viewport).scale).toBe(MAX_ZOOM_SCALE);
});

test('stops panning at the edge of the image', () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 2, viewport);

  expect(panZoom(zoom, 1000, -1000, viewport)).toEqual({
    scale: 2,
    translateX: 200,
    translateY: -400,
  });
});

test('centers the image again when it is zoomed out', () => {
  expect(
    scaleZoom({ scale: 2, translateX: 200, translateY: 100 }, 0.1, viewport),
  ).toEqual(INITIAL_ZOOM);
});
