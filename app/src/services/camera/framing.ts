import {PHOTO} from '@workout-partner/domain';
import type {Rect, Size} from './imaging.types';

/** The viewfinder, the review and the saved photo all have this shape. */
const SHAPE = {width: 3, height: 4};

/** Shares of the frame's width. */
const INSET = {width: 0.3, margin: 0.045, border: 0.008};

/** The largest frame, in whole pixels, that fits in `room`. */
export const frameWithin = (room: Size): Size => {
  const unit = Math.max(
    1,
    Math.floor(Math.min(room.width / SHAPE.width, room.height / SHAPE.height)),
  );
  return {width: unit * SHAPE.width, height: unit * SHAPE.height};
};

/** The size to save a picture at: never enlarged, and within the server's limit. */
export const savedFrame = ({width, height}: Size): Size =>
  frameWithin({width, height: Math.min(height, PHOTO.maxEdge)});

/** Where to draw a picture so that it covers the frame, centred, as the viewfinder showed it. */
export const coverRect = (picture: Size, frame: Size): Rect => {
  const scale = Math.max(
    frame.width / picture.width,
    frame.height / picture.height,
  );
  const [width, height] = [picture.width * scale, picture.height * scale];
  return {
    x: (frame.width - width) / 2,
    y: (frame.height - height) / 2,
    width,
    height,
  };
};

/** The small picture's place in a frame, and the width of the border around that place. */
export const insetIn = (frame: Size): {rect: Rect; border: number} => {
  const border = Math.ceil(frame.width * INSET.border);
  const corner = Math.round(frame.width * INSET.margin) + border;
  const size = frameWithin({
    width: frame.width * INSET.width,
    height: frame.height,
  });
  return {rect: {x: corner, y: corner, ...size}, border};
};

export const grown = ({x, y, width, height}: Rect, by: number): Rect => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});
