export interface Size {
  width: number;
  height: number;
}

/** The photo's scale, and how far its centre is from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const FITTED: Zoom = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 5;

const within = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(Math.max(value, min), max);
};

/** The largest size of that shape that the frame holds whole. */
export const fitInside = (frame: Size, aspectRatio: number): Size => {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return {width, height: width / aspectRatio};
};

/** Scales by `factor`, keeping in place what lies under the frame's point (x, y). */
export const zoomAt = (
  zoom: Zoom,
  factor: number,
  point: {x: number; y: number},
  frame: Size,
): Zoom => {
  'worklet';
  const scale = within(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  const x = point.x - frame.width / 2;
  const y = point.y - frame.height / 2;
  return {scale, x: x - (x - zoom.x) * growth, y: y - (y - zoom.y) * growth};
};

/** Pulls the photo back so that it leaves no gap at an edge that it could cover. */
export const settle = (zoom: Zoom, photo: Size, frame: Size): Zoom => {
  'worklet';
  const slackX = Math.max(0, (photo.width * zoom.scale - frame.width) / 2);
  const slackY = Math.max(0, (photo.height * zoom.scale - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: within(zoom.x, -slackX, slackX),
    y: within(zoom.y, -slackY, slackY),
  };
};
