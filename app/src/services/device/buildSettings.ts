import NativeBuildSettings from '../native/NativeBuildSettings';

export const buildSettings = NativeBuildSettings.read();

/** Whether sign-in and billing use their local versions. Never in a release build. */
export const usesLocalServices = __DEV__ && buildSettings.localUser !== '';
