import type {CameraMode} from '@workout-partner/domain';
import type {LocalPhoto} from '../device/localPhoto.types';
import type {Shot} from './captureSequence';
import {compress} from './compress';
import {coverRect, grown, insetIn, savedFrame} from './framing';
import {imaging} from './imaging';
import type {Layer, Picture, Size} from './imaging.types';

// Hermes has it, but React Native's types leave it out.
declare const btoa: (bytes: string) => string;

export interface PreparedPhoto extends LocalPhoto {
  thumbHash: string;
  cameraMode: CameraMode;
}

const covering = (picture: Picture, frame: Size): Layer => ({
  picture,
  rect: coverRect(picture, frame),
});

const insetLayers = async (picture: Picture, frame: Size): Promise<Layer[]> => {
  const {rect, border} = insetIn(frame);
  const bordered = grown(rect, border);
  return [
    {picture: await imaging.draw(bordered, []), rect: bordered},
    {picture: await imaging.draw(rect, [covering(picture, rect)]), rect},
  ];
};

/** Makes the one JPEG that is sent. The caller owns its file. */
export const preparePhoto = async ({
  main,
  inset,
  mode,
}: Shot): Promise<PreparedPhoto> => {
  const frame = savedFrame(main);
  const picture = await imaging.draw(frame, [
    covering(main, frame),
    ...(inset ? await insetLayers(inset, frame) : []),
  ]);
  const jpeg = await compress(quality => imaging.encode(picture, quality));
  const thumbHash = btoa(String.fromCharCode(...(await jpeg.thumbHash())));
  return {...frame, thumbHash, cameraMode: mode, uri: await jpeg.save()};
};
