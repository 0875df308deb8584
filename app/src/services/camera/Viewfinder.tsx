import {useEffect, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {
  CameraSide,
  CameraState,
  ViewfinderProps,
} from './Viewfinder.types';

export const Viewfinder = ({side, active, onState, ref}: ViewfinderProps) => {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest size that fills the frame, with no multi-frame processing to wait for.
    targetResolution: CommonResolutions.FHD_4_3,
    qualityPrioritization: 'speed',
  });
  const [configured, setConfigured] = useState<CameraSide | null>(null);
  const [running, setRunning] = useState(false);
  const [interrupted, setInterrupted] = useState(false);
  const [failed, setFailed] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePicture({flash}) {
      // The front camera's flash is the screen; the library ignores a flash that a camera lacks.
      const photo = await output.capturePhoto(
        {flashMode: flash ? 'on' : 'off'},
        {},
      );
      return photo.toImageAsync().finally(() => photo.dispose());
    },
  }));

  useEffect(() => {
    setConfigured(null);
    setFailed(false);
  }, [side]);

  // A switch of camera fires only onConfigured; the first start fires it before the session runs.
  let status: CameraState['status'] =
    active && running && configured === side ? 'ready' : 'starting';
  if (failed || interrupted) {
    status = failed ? 'failed' : 'interrupted';
  }
  useEffect(() => onState({side, status}), [onState, side, status]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      device={side}
      outputs={[output]}
      isActive={active}
      // Both make the photo match the viewfinder, however the phone is tilted.
      orientationSource="interface"
      mirrorMode={side === 'front' ? 'on' : 'off'}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onConfigured={() => setConfigured(side)}
      onStarted={() => {
        setRunning(true);
        // A session that was stopped while interrupted may never hear that the interruption ended.
        setInterrupted(false);
        setFailed(false);
      }}
      onStopped={() => setRunning(false)}
      onInterruptionStarted={() => setInterrupted(true)}
      onInterruptionEnded={() => setInterrupted(false)}
      onError={() => setFailed(true)}
    />
  );
};
