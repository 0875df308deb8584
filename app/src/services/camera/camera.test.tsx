import './testing/mockNitro';
import {act, render, screen} from '@testing-library/react-native';
import {check} from 'react-native-permissions';
import {cameraAccess} from './cameraAccess';
import type {PreparedPhoto} from './preparePhoto';
import {disk} from './testing/fakeImages';
import {hardware, resetHardware, setInterrupted} from './testing/fakeNitro';
import {useCapture} from './useCapture';
import {usePreparedPhoto} from './usePreparedPhoto';
import {Viewfinder} from './Viewfinder';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./testing/fakeImages').fileSystem,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

type Options = Partial<Parameters<typeof useCapture>[0]>;
let camera: ReturnType<typeof useCapture>;
let handOver: ReturnType<typeof usePreparedPhoto>;

const Rig = (options: Options) => {
  camera = useCapture({
    mode: 'back',
    flash: false,
    showing: true,
    clock: Date.now,
    ...options,
  });
  handOver = usePreparedPhoto(
    camera.capture.step === 'review' ? camera.capture.shot : null,
  );
  return <Viewfinder key={camera.mount} {...camera.viewfinder} />;
};

/** In small steps, so that React renders between one timer and the next. */
const pass = async (ms: number) => {
  for (let gone = 0; gone < ms; gone += 50) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
};

const open = async (options: Options = {}) => {
  render(<Rig {...options} />);
  await pass(1000);
};

const shoot = async (thenMs = 4000) => {
  act(() => camera.shoot());
  await pass(thenMs);
};

const submit = async () => {
  const take = jest.fn(async (_photo: PreparedPhoto) => {});
  await handOver(take);
  const [photo] = take.mock.calls[0];
  const {image, quality} = disk.files.get(photo.uri.replace('file://', ''))!;
  return {
    ...photo,
    quality,
    centre: image.paint(600, 800),
    edge: image.paint(58, 300),
    corner: image.paint(240, 300),
  };
};

const sidesShot = () => hardware.shots.map(shot => shot.side);

beforeEach(() => {
  jest.useFakeTimers();
  resetHardware();
  Object.assign(disk, {files: new Map(), full: false, busyness: 1000});
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  expect(hardware).toMatchObject({running: false, undisposedPhotos: 0});
});

describe('one picture', () => {
  test('the shutter waits for a session that runs, not one that is only configured', async () => {
    render(<Rig />);
    await pass(500);
    expect(hardware.connected).toBe('back');
    expect(camera.canShoot).toBe(false);
    await pass(300);
    expect(camera.canShoot).toBe(true);
  });

  test('it is timed at the shutter and prepared before Submit, with the camera off', async () => {
    await open({flash: true});
    const pressedAt = Date.now();
    await shoot();
    expect(camera.capture).toMatchObject({
      step: 'review',
      shot: {takenAt: pressedAt},
    });
    expect(hardware).toMatchObject({
      running: false,
      shots: [{side: 'back', flash: 'on', mirrored: false}],
    });
    expect(disk.files.size).toBe(1);
    expect(await submit()).toMatchObject({
      width: 1200,
      height: 1600,
      cameraMode: 'back',
      thumbHash: 'AQL/',
      corner: 'back',
      quality: 82,
    });
    expect(disk.files.size).toBe(1);
  });

  test('a selfie is mirrored like its viewfinder, and a busy one is saved at a lower quality', async () => {
    disk.busyness = 5500;
    await open({mode: 'front'});
    await shoot();
    expect(hardware.shots).toEqual([
      {side: 'front', flash: 'off', mirrored: true},
    ]);
    expect(await submit()).toMatchObject({
      cameraMode: 'front',
      centre: 'front',
      quality: 52,
    });
  });

  test('switching away and straight back waits for the last switch', async () => {
    await open();
    screen.rerender(<Rig mode="front" />);
    await pass(100);
    screen.rerender(<Rig mode="back" />);
    await pass(500);
    expect(camera.canShoot).toBe(false);
    await pass(500);
    expect(camera.canShoot).toBe(true);
  });

  test('a double tap takes one picture', async () => {
    await open();
    await shoot(50);
    await shoot();
    expect(sidesShot()).toEqual(['back']);
  });

  test.each([
    ['fails', {failNextShot: true}],
    ['hangs', {shotMs: 11_000}],
  ])('a shot that %s can be taken again', async (_, fault) => {
    await open();
    Object.assign(hardware, fault);
    await shoot(12_000);
    expect(camera.capture).toEqual({step: 'aiming', missed: true});
    hardware.shotMs = 100;
    await shoot();
    expect(camera.capture.step).toBe('review');
  });

  test('a camera that would not start can be restarted', async () => {
    hardware.broken = ['back'];
    await open();
    expect(camera.status).toBe('failed');
    hardware.broken = [];
    act(() => camera.restart());
    await pass(1000);
    expect(camera.canShoot).toBe(true);
  });

  test('the camera is off while the screen is not showing, and an interruption does not outlast that', async () => {
    await open();
    act(() => setInterrupted(true));
    expect(camera.status).toBe('interrupted');
    screen.rerender(<Rig showing={false} />);
    await pass(500);
    expect(hardware.running).toBe(false);
    hardware.interrupted = false;
    screen.rerender(<Rig />);
    await pass(500);
    expect(camera.canShoot).toBe(true);
  });
});

describe('both', () => {
  test('it counts down only once a slow front camera is ready, and insets the selfie', async () => {
    await open({mode: 'both'});
    hardware.switchMs = 5000;
    await shoot(4900);
    expect(camera.capture.step).toBe('turning');
    await pass(500);
    expect(camera.capture).toMatchObject({step: 'countdown', count: 3});
    await pass(3000);
    expect(sidesShot()).toEqual(['back', 'front']);
    expect(await submit()).toMatchObject({
      cameraMode: 'both',
      centre: 'back',
      edge: 'white',
      corner: 'front',
    });
  });

  test('swapping replaces the prepared file', async () => {
    await open({mode: 'both'});
    await shoot();
    act(() => camera.swap());
    await pass(100);
    expect(disk.files.size).toBe(1);
    expect(await submit()).toMatchObject({centre: 'front', corner: 'back'});
  });

  test.each([
    ['a call', 'interrupted', () => setInterrupted(true)],
    [
      'leaving the app',
      'interrupted',
      () => screen.rerender(<Rig mode="both" showing={false} />),
    ],
    [
      'a failed selfie',
      'failed',
      () => Object.assign(hardware, {failNextShot: true}),
    ],
  ])(
    'after %s the first picture waits, and the selfie is taken only when asked',
    async (_, mishap, befall) => {
      await open({mode: 'both'});
      await shoot(1000);
      act(() => {
        befall();
      });
      await pass(3000);
      act(() => setInterrupted(false));
      screen.rerender(<Rig mode="both" />);
      await pass(4000);
      expect(camera.capture).toMatchObject({step: 'stalled', mishap});
      expect(sidesShot()).toEqual(['back']);

      act(() => camera.retrySelfie());
      await pass(4000);
      expect(await submit()).toMatchObject({
        cameraMode: 'both',
        centre: 'back',
        corner: 'front',
      });
    },
  );

  test.each([
    ['is broken', {broken: ['front']}],
    ['never gets ready', {switchMs: 60_000}],
  ])(
    'when the front camera %s, the first picture can be kept',
    async (_, fault) => {
      await open({mode: 'both'});
      Object.assign(hardware, fault);
      await shoot(11_000);
      expect(camera.capture).toMatchObject({step: 'stalled', mishap: 'failed'});
      act(() => camera.keepFirst());
      expect(await submit()).toMatchObject({
        cameraMode: 'back',
        corner: 'back',
      });
    },
  );

  test('a retry restarts a front camera that had failed', async () => {
    await open({mode: 'both'});
    hardware.broken = ['front'];
    await shoot();
    hardware.broken = [];
    act(() => camera.retrySelfie());
    await pass(5000);
    expect(sidesShot()).toEqual(['back', 'front']);
  });
});

describe('the prepared file', () => {
  test.each([
    ['a retake', () => camera.retake()],
    ['leaving', () => screen.rerender(<></>)],
  ])('is deleted on %s', async (_, discard) => {
    await open();
    await shoot();
    act(discard);
    await pass(50);
    expect(disk.files.size).toBe(0);
  });

  test('is left alone when the screen closes while the outbox is taking it', async () => {
    await open();
    await shoot();
    void handOver(() => new Promise(resolve => setTimeout(resolve, 200)));
    screen.rerender(<></>);
    await pass(500);
    expect(disk.files.size).toBe(1);
  });

  test('survives an outbox that refuses it', async () => {
    await open();
    await shoot();
    await expect(
      handOver(() => Promise.reject(new Error('Not stored'))),
    ).rejects.toThrow('Not stored');
    expect(await submit()).toMatchObject({centre: 'back'});
  });

  test('leaves nothing on a full disk, and is written once there is room', async () => {
    disk.full = true;
    await open();
    await shoot();
    await expect(submit()).rejects.toThrow('Free some space');
    expect(disk.files.size).toBe(0);
    disk.full = false;
    expect(await submit()).toMatchObject({centre: 'back'});
  });
});

test.each([
  ['denied', ['back', 'front'], 'unasked'],
  ['granted', ['front'], 'granted'],
  ['blocked', ['back', 'front'], 'denied'],
  ['unavailable', [], 'restricted'],
  ['denied', [], 'unavailable'],
] as const)(
  'iOS reporting %s with cameras %j is %s',
  async (reported, cameras, expected) => {
    jest.mocked(check).mockResolvedValueOnce(reported);
    hardware.cameras = [...cameras];
    expect(await cameraAccess.check()).toBe(expected);
  },
);
