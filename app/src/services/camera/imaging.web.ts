import {rgbaToThumbHash} from 'thumbhash';
import type {Imaging, Layer, Size} from './imaging.types';

// ThumbHash takes at most 100 pixels a side.
const THUMB = {width: 48, height: 64};

const paint = ({width, height}: Size, layers: readonly Layer[]) => {
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  for (const {picture, rect} of layers) {
    context.drawImage(
      picture as ImageBitmap,
      rect.x,
      rect.y,
      rect.width,
      rect.height,
    );
  }
  return context;
};

export const imaging: Imaging = {
  draw: async (size, layers) => paint(size, layers).canvas,

  async encode(picture, quality) {
    const blob = await (picture as OffscreenCanvas).convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return {
      byteLength: blob.size,
      async thumbHash() {
        const thumb = paint(THUMB, [{picture, rect: {x: 0, y: 0, ...THUMB}}]);
        const {data} = thumb.getImageData(0, 0, THUMB.width, THUMB.height);
        return rgbaToThumbHash(THUMB.width, THUMB.height, data);
      },
      save: async () => URL.createObjectURL(blob),
    };
  },

  remove: async uri => URL.revokeObjectURL(uri),
};
