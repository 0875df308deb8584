import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import type {PictureViewProps} from './imaging.types';

export const COVER = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export const PictureView = ({picture, label, style}: PictureViewProps) => {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const context = canvas.current?.getContext('2d');
    context?.reset();
    context?.drawImage(picture as ImageBitmap, 0, 0);
  }, [picture]);
  return (
    <View role="img" aria-label={label} style={style}>
      <canvas
        ref={canvas}
        width={picture.width}
        height={picture.height}
        style={COVER}
      />
    </View>
  );
};
