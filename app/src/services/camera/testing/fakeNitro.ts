import {FakeImage, imageFactory} from './fakeImages';

/** The native half of vision-camera, so that its real hooks and views run. Times are for fake timers. */
const delay = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

const pristine = () => ({
  cameras: ['back', 'front'],
  broken: [] as string[],
  switchMs: 400,
  shotMs: 100,
  /** The camera that the session is connected to; none during a switch. */
  connected: null as string | null,
  mirrored: false,
  running: false,
  interrupted: false,
  failNextShot: false,
  shots: [] as {side: string; flash: string; mirrored: boolean}[],
  undisposedPhotos: 0,
});

export const hardware = pristine();
export const resetHardware = () => Object.assign(hardware, pristine());

const listeners = new Set<{event: string; listener: () => void}>();
const on = (event: string) => (listener: () => void) => {
  const entry = {event, listener};
  listeners.add(entry);
  return {remove: () => listeners.delete(entry)};
};
const emit = (event: string) =>
  listeners.forEach(entry => entry.event === event && entry.listener());

export const setInterrupted = (interrupted: boolean) => {
  hardware.interrupted = interrupted;
  emit(interrupted ? 'interrupted' : 'resumed');
};

// As on iOS, one queue runs a session's work in order.
let queue: Promise<unknown> = Promise.resolve();
const inTurn = <Result>(work: () => Promise<Result>) => {
  const result = queue.then(work);
  queue = Promise.allSettled([result]);
  return result;
};

const setRunning = (running: boolean) =>
  inTurn(async () => {
    if (hardware.running !== running) {
      await delay(200);
      hardware.running = running;
      emit(running ? 'started' : 'stopped');
    }
  });

const session = {
  configure: ([connection]: {
    input: string;
    outputs: {mirrorMode: string}[];
  }[]) =>
    inTurn(async () => {
      hardware.connected = null;
      if (!connection) {
        return [];
      }
      await delay(hardware.switchMs);
      if (hardware.broken.includes(connection.input)) {
        throw new Error('Cannot add input');
      }
      hardware.connected = connection.input;
      hardware.mirrored = connection.outputs.every(
        output => output.mirrorMode === 'on',
      );
      return [{dispose() {}}];
    }),
  start: () => setRunning(true),
  stop: () => setRunning(false),
  dispose() {},
  addOnStartedListener: on('started'),
  addOnStoppedListener: on('stopped'),
  addOnErrorListener: on('error'),
  addOnInterruptionStartedListener: on('interrupted'),
  addOnInterruptionEndedListener: on('resumed'),
};

const capturePhoto = async ({flashMode}: {flashMode: string}) => {
  const {connected: side, running, mirrored, failNextShot} = hardware;
  hardware.failNextShot = false;
  await delay(hardware.shotMs);
  if (!side || !running || hardware.interrupted || failNextShot) {
    throw new Error('Cannot record');
  }
  hardware.shots.push({side, flash: flashMode, mirrored});
  hardware.undisposedPhotos++;
  return {
    // A photo's own size is the sensor's, before rotation.
    width: 4032,
    height: 3024,
    toImageAsync: async () => new FakeImage(3024, 4032, () => side),
    dispose: () => hardware.undisposedPhotos--,
  };
};

const cameraFactory = {
  createCameraSession: async () => session,
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: on('devices'),
    getDefaultCamera: (position: string) =>
      hardware.cameras.includes(position) ? {position} : undefined,
  }),
  createPhotoOutput: () => ({capturePhoto}),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
};

const HYBRID_OBJECTS: Record<string, object> = {
  CameraFactory: cameraFactory,
  ImageFactory: imageFactory,
  ImageUtils: {thumbHashToBase64String() {}, thumbhashFromBase64String() {}},
};

export const nitroModules = {
  NitroModules: {
    createHybridObject: (name: string) => HYBRID_OBJECTS[name] ?? {},
  },
  getHostComponent: (name: string) => name,
  callback: (f: unknown) => ({f}),
};
