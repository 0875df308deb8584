import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {lightPalette} from '../../utils/colours';
import {fonts} from '../../utils/fonts';
import {radius, sizes, space, textSize} from '../../utils/sizes';
import type {Picture} from './imaging.types';
import {PictureView} from './PictureView.web';
import type {CameraSide, ViewfinderProps} from './Viewfinder.types';

/** On a computer with no webcam, a picture file is what each camera is pointed at. */
export const PictureFileFinder = ({side, onState, ref}: ViewfinderProps) => {
  const input = useRef<HTMLInputElement>(null);
  const [scenes, setScenes] = useState<Partial<Record<CameraSide, Picture>>>(
    {},
  );
  const [unreadable, setUnreadable] = useState(false);
  const scene = scenes[side];

  useImperativeHandle(ref, () => ({takePicture: async () => scene!}));
  useEffect(
    () => onState({side, status: scene ? 'ready' : 'waiting'}),
    [onState, side, scene],
  );

  const load = async (chooser: HTMLInputElement) => {
    const file = chooser.files?.[0];
    chooser.value = '';
    if (file) {
      const picture = await createImageBitmap(file).catch(() => null);
      setUnreadable(!picture);
      setScenes(current => ({...current, [side]: picture ?? undefined}));
    }
  };

  return (
    <>
      {scene && (
        <PictureView
          picture={scene}
          label="Chosen picture"
          style={StyleSheet.absoluteFill}
        />
      )}
      <div style={{...css.panel, ...(scene && css.beneath)}}>
        {!scene && (
          <span role={unreadable ? 'alert' : undefined}>
            {unreadable
              ? "That file isn't a picture. Try another."
              : `No webcam here, so a picture file stands in for the ${side} camera.`}
          </span>
        )}
        <button style={css.button} onClick={() => input.current?.click()}>
          {scene ? 'Choose another' : 'Choose a picture'}
        </button>
        <input
          ref={input}
          hidden
          type="file"
          accept="image/*"
          onChange={event => load(event.currentTarget)}
        />
      </div>
    </>
  );
};

const css = {
  panel: {
    position: 'absolute',
    inset: space.lg,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    color: lightPalette.onFill,
    font: `${textSize.body}px ${fonts.regular}`,
    textAlign: 'center',
  },
  beneath: {justifyContent: 'flex-end'},
  button: {
    minHeight: sizes.touch,
    paddingInline: space.lg,
    border: 0,
    borderRadius: radius.pill,
    background: lightPalette.action,
    color: lightPalette.onFill,
    font: `${textSize.body}px ${fonts.semiBold}`,
    cursor: 'pointer',
  },
} as const;
