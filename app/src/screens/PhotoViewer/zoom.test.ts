import {fitInside, FITTED, settle, zoomAt} from './zoom';

const frame = {width: 400, height: 800};
const photo = {width: 400, height: 500};

test('a photo of any shape fits whole', () => {
  expect(fitInside(frame, 2)).toEqual({width: 400, height: 200});
  expect(fitInside(frame, 0.25)).toEqual({width: 200, height: 800});
});

test('what is under the fingers stays there', () => {
  const fingers = {x: 300, y: 350};
  const once = zoomAt(FITTED, 2, fingers, frame);
  expect(once).toEqual({scale: 2, x: -100, y: 50});
  expect(zoomAt(once, 2, fingers, frame)).toEqual({scale: 4, x: -300, y: 150});
});

test('the scale stays between fitted and five times', () => {
  const corner = {x: 0, y: 0};
  expect(zoomAt(FITTED, 0.5, corner, frame)).toEqual(FITTED);
  expect(zoomAt(FITTED, 50, corner, frame)).toEqual({
    scale: 5,
    x: 800,
    y: 1600,
  });
});

test('a photo dragged past its edge comes back to it', () => {
  expect(settle({scale: 2, x: 900, y: -900}, photo, frame)).toEqual({
    scale: 2,
    x: 200,
    y: -100,
  });
  expect(settle({scale: 1.5, x: -30, y: 70}, photo, frame)).toEqual({
    scale: 1.5,
    x: -30,
    y: 0,
  });
});
