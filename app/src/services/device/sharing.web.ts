import {clipboard} from './clipboard.web';
import type {Sharing} from './sharing.types';

const pngFile = (base64: string) =>
  new File(
    [Uint8Array.from(atob(base64), character => character.charCodeAt(0))],
    'workout-partner.png',
    {type: 'image/png'},
  );

const download = (file: File) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
};

/** Many desktop browsers have no share sheet. */
const shareOr = async (data: ShareData, otherwise: () => void) => {
  if (!navigator.canShare?.(data)) {
    return otherwise();
  }
  await navigator.share(data).catch((error: DOMException) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
};

export const sharing: Sharing = {
  shareText: text => shareOr({text}, () => clipboard.copy(text)),

  shareImage(pngBase64) {
    const file = pngFile(pngBase64);
    return shareOr({files: [file]}, () => download(file));
  },

  async saveImage(pngBase64) {
    download(pngFile(pngBase64));
    return 'saved';
  },
};
