import type {StyleProp, ViewStyle} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** An upright picture in memory. Only the platform's own camera files look inside one. */
export type Picture = Readonly<Size>;

/** A picture stretched over `rect`, which may reach past the canvas. */
export interface Layer {
  picture: Picture;
  rect: Rect;
}

export interface Jpeg {
  byteLength: number;
  thumbHash(): Promise<Uint8Array>;
  /** Writes a temporary file and gives its address. Leaves nothing behind when it fails. */
  save(): Promise<string>;
}

export interface Imaging {
  /** Draws the layers in order on a white canvas. */
  draw(size: Size, layers: readonly Layer[]): Promise<Picture>;
  /** `quality` runs from 0 to 100. */
  encode(picture: Picture, quality: number): Promise<Jpeg>;
  remove(uri: string): Promise<void>;
}

export interface PictureViewProps {
  /** Covers the view, centred. */
  picture: Picture;
  label: string;
  style?: StyleProp<ViewStyle>;
}
