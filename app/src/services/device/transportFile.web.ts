import {blobAt} from './photoFiles.web';

export const transportFile = blobAt;
