import ImagePicker from 'react-native-image-crop-picker';
import {AVATAR_EDGE} from './avatarPicker.types';
import type {AvatarPicker} from './avatarPicker.types';
import {errorHasCode} from './errorHasCode';

export const avatarPicker: AvatarPicker = {
  async pick() {
    try {
      const {path, width, height} = await ImagePicker.openPicker({
        mediaType: 'photo',
        cropping: true,
        cropperCircleOverlay: true,
        width: AVATAR_EDGE,
        height: AVATAR_EDGE,
        forceJpg: true,
      });
      return {uri: `file://${path}`, width, height};
    } catch (cause) {
      if (errorHasCode(cause, 'E_PICKER_CANCELLED')) {
        return null;
      }
      throw new Error(
        errorHasCode(cause, 'E_NO_LIBRARY_PERMISSION')
          ? 'Allow access to your photos in Settings to choose a picture.'
          : "That picture couldn't be opened. Try another.",
        {cause},
      );
    }
  },
};
