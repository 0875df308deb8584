/** A picture on this phone: `file://…` on iOS, `blob:…` in the browser. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}
