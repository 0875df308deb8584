import type {Clipboard} from './clipboard.types';

export const clipboard: Clipboard = {
  copy: async text => navigator.clipboard.writeText(text),
};
