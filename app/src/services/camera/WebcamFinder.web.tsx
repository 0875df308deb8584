import {useEffect, useImperativeHandle, useRef} from 'react';
import {COVER} from './PictureView.web';
import type {
  CameraSide,
  CameraState,
  ViewfinderProps,
} from './Viewfinder.types';

const MIRRORED = {...COVER, transform: 'scaleX(-1)'};

/** A computer's cameras do not say which way they face: the first plays the back, and the last the front. */
const openWebcam = async (side: CameraSide) => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  const webcams = devices.filter(
    (device): device is InputDeviceInfo => device.kind === 'videoinput',
  );
  const facing = side === 'front' ? 'user' : 'environment';
  const webcam =
    webcams.find(device =>
      device.getCapabilities?.().facingMode?.includes(facing),
    ) ?? webcams.at(side === 'front' ? -1 : 0);
  return navigator.mediaDevices.getUserMedia({
    video: {deviceId: {exact: webcam?.deviceId}, height: {ideal: 960}},
  });
};

const stop = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

export const WebcamFinder = ({side, active, onState, ref}: ViewfinderProps) => {
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const source = video.current!;
      const context = new OffscreenCanvas(
        source.videoWidth,
        source.videoHeight,
      ).getContext('2d')!;
      if (side === 'front') {
        context.setTransform(-1, 0, 0, 1, source.videoWidth, 0);
      }
      context.drawImage(source, 0, 0);
      return context.canvas.transferToImageBitmap();
    },
  }));

  useEffect(() => {
    onState({side, status: 'starting'});
    if (!active) {
      return;
    }
    const element = video.current!;
    let closed = false;
    const report = (status: CameraState['status']) =>
      closed || onState({side, status});
    const opening = openWebcam(side);
    opening
      .then(async stream => {
        if (closed) {
          return;
        }
        for (const track of stream.getTracks()) {
          track.onmute = () => report('interrupted');
          track.onunmute = () => report('ready');
          track.onended = () => report('failed');
        }
        element.srcObject = stream;
        await element.play();
        report('ready');
      })
      .catch(() => report('failed'));
    return () => {
      closed = true;
      element.srcObject = null;
      opening.then(stop, () => {});
    };
  }, [side, active, onState]);

  return (
    <video
      ref={video}
      muted
      playsInline
      aria-hidden
      style={side === 'front' ? MIRRORED : COVER}
    />
  );
};
