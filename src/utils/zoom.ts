export interface Zoom {
  scale: number;
  translateX: number;
  translateY: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, translateX: 0, translateY: 0 };
export const MAX_ZOOM_SCALE = 6;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the image by `deltaX` and `deltaY`, no further than its edges reach inside `viewport`. */
export function panZoom(
  zoom: Zoom,
  deltaX: number,
  deltaY: number,
  viewport: { width: number; height: number },
): Zoom {
  const maxX = ((zoom.scale - 1) * viewport.width) / 2;
  const maxY = ((zoom.scale - 1) * viewport.height) / 2;
  return {
    scale: zoom.scale,
    translateX: clampValue(zoom.translateX + deltaX, -maxX, maxX),
    translateY: clampValue(zoom.translateY + deltaY, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the point at the center of `viewport` in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  viewport: { width: number; height: number },
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  return panZoom(
    { ...zoom, scale },
    zoom.translateX * growth,
    zoom.translateY * growth,
    viewport,
  );
}
