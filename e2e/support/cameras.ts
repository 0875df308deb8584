import type {Locator} from '@playwright/test';
import sharp from 'sharp';
import type {Phone} from './phone';

const COLOURS = {
  red: [220, 30, 30],
  yellow: [240, 220, 30],
  green: [30, 200, 60],
  blue: [30, 60, 220],
  magenta: [220, 30, 220],
  black: [0, 0, 0],
  white: [255, 255, 255],
};
type Colour = keyof typeof COLOURS;

const css = (colour: Colour) => `'rgb(${COLOURS[colour].join()})'`;

/**
 * Points Chromium's two fake cameras at different wide scenes: red then yellow for the back, green then blue
 * for the front, with magenta outside the 3:4 frame. `window.cameraStreams` lists every stream opened.
 */
export const paintCameras = (phone: Phone) =>
  phone.page.evaluate(`{
    const devices = navigator.mediaDevices;
    window.cameraStreams = [];
    devices.getUserMedia = async ({video}) => {
      const [first] = (await devices.enumerateDevices()).filter(device => device.kind === 'videoinput');
      const back = video.deviceId.exact === first.deviceId;
      if (!back && window.frontCameraBroken) throw new DOMException('In use', 'NotReadableError');
      const canvas = Object.assign(document.createElement('canvas'), {width: 960, height: 640});
      const context = canvas.getContext('2d');
      const paint = () => [
        [${css('magenta')}, 0, 960],
        [back ? ${css('red')} : ${css('green')}, 236, 244],
        [back ? ${css('yellow')} : ${css('blue')}, 480, 244],
      ].forEach(([colour, left, width]) => {
        context.fillStyle = colour;
        context.fillRect(left, 0, width, 640);
      });
      const stream = canvas.captureStream();
      paint();
      setInterval(paint, 200);
      window.cameraStreams.push(stream);
      return stream;
    };
  }`);

export const camerasOn = (phone: Phone) =>
  phone.page.evaluate<number>(
    'window.cameraStreams.filter(stream => stream.active).length',
  );

export const removeCameras = (phone: Phone) =>
  phone.page.evaluate(
    'navigator.mediaDevices.enumerateDevices = async () => []; undefined',
  );

/** A 12 MP JPEG that is red then yellow only once its EXIF rotation is applied. */
export const rotatedPhoto = () =>
  sharp(Buffer.from([...COLOURS.yellow, ...COLOURS.red]), {
    raw: {width: 1, height: 2, channels: 3},
  })
    .resize(4032, 3024, {fit: 'fill', kernel: 'nearest'})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

/** What is on screen at points of an element, given as shares of its width and height. */
export const pixelsOf = async (element: Locator) => {
  const {data, info} = await sharp(await element.screenshot())
    .raw()
    .toBuffer({resolveWithObject: true});
  return (across: number, down: number) => {
    const at =
      (Math.floor(down * info.height) * info.width +
        Math.floor(across * info.width)) *
      info.channels;
    return [...data.subarray(at, at + 3)];
  };
};

export const colourName = (pixel: number[]) =>
  Object.entries(COLOURS).find(([, rgb]) =>
    rgb.every((value, index) => Math.abs(value - pixel[index]!) < 40),
  )?.[0] ?? pixel.join();
