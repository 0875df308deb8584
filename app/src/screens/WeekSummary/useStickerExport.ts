import {useRef, useState} from 'react';
import type Svg from 'react-native-svg';
import {crashReports} from '../../services/device/crashReports';
import {sharing} from '../../services/device/sharing';
import {showToast} from '../../utils/toast';

/**
 * In points, which iOS multiplies by the screen's scale. There toDataURL crops to the size
 * that it is given and never scales, so the exported drawing has to be laid out at this size.
 */
export const EXPORT_SIZE = 540;

const toPng = (drawing: Svg) =>
  new Promise<string>((resolve, reject) =>
    drawing.toDataURL(
      // iOS calls back with nothing when it cannot draw.
      png =>
        png ? resolve(png) : reject(new Error('The sticker was not drawn')),
      {width: EXPORT_SIZE, height: EXPORT_SIZE},
    ),
  );

export const useStickerExport = () => {
  const drawing = useRef<Svg>(null);
  const [busy, setBusy] = useState(false);
  const [photosDenied, setPhotosDenied] = useState(false);

  const withPng = async (
    handOver: (png: string) => Promise<void>,
    failure: string,
  ) => {
    setBusy(true);
    try {
      await handOver(await toPng(drawing.current!));
    } catch (error) {
      crashReports.record(error);
      showToast(failure, 'error');
    } finally {
      setBusy(false);
    }
  };

  const share = () =>
    withPng(sharing.shareImage, "The sticker couldn't be shared. Try again.");

  const save = () =>
    withPng(async png => {
      const saved = (await sharing.saveImage(png)) === 'saved';
      setPhotosDenied(!saved);
      if (saved) {
        showToast('Saved to your photos', 'success');
      }
    }, "The sticker couldn't be saved. Try again.");

  return {drawing, busy, photosDenied, share, save};
};
