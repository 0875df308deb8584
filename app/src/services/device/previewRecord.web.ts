import {previewPhone} from './previewPhone.web';

/** One JSON value of this preview phone, in localStorage under `PHONE:NAME`. */
export const previewRecord = <Value>(name: string) => {
  const key = `${previewPhone}:${name}`;
  return {
    read: (): Value | null => JSON.parse(localStorage.getItem(key) ?? 'null'),
    write: (value: Value) => localStorage.setItem(key, JSON.stringify(value)),
    clear: () => localStorage.removeItem(key),
  };
};
