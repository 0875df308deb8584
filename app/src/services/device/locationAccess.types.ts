/** Place reminders work only with 'always'; 'imprecise' is Always with Precise Location off. */
export type LocationStatus =
  'unasked' | 'always' | 'whileUsing' | 'imprecise' | 'denied';

export interface LocationAccess {
  check(): Promise<LocationStatus>;
  request(): Promise<LocationStatus>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Null without permission, or when no position comes in time. Never prompts. */
export type CurrentPosition = () => Promise<Coordinates | null>;
