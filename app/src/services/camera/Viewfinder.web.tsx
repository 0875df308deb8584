import {useEffect, useState} from 'react';
import {permissions} from '../device/permissions';
import {PictureFileFinder} from './PictureFileFinder.web';
import type {ViewfinderProps} from './Viewfinder.types';
import {WebcamFinder} from './WebcamFinder.web';

export const Viewfinder = (props: ViewfinderProps) => {
  const [hasWebcam, setHasWebcam] = useState<boolean>();
  useEffect(() => {
    void permissions
      .check('camera')
      .then(status => setHasWebcam(status === 'granted'));
  }, []);
  if (hasWebcam === undefined) {
    return null;
  }
  return hasWebcam ? (
    <WebcamFinder {...props} />
  ) : (
    <PictureFileFinder {...props} />
  );
};
