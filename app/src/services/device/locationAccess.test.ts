import {fakeNativeModules} from './testing/nativeModules';

const load = (whileUsing: string, always: string, accuracy = 'full') => {
  const status = async name => (name.endsWith('ALWAYS') ? always : whileUsing);
  const request = jest.fn(status);
  const getCurrentPosition = jest.fn();
  fakeNativeModules({
    RNPermissions: {
      check: status,
      request,
      checkLocationAccuracy: async () => accuracy,
    },
    RNFusedLocation: {getCurrentPosition},
  });
  return {
    ...require('./locationAccess'),
    ...require('./currentPosition'),
    request,
    getCurrentPosition,
  };
};

it.each([
  ['denied', 'denied', 'full', 'unasked'],
  ['blocked', 'blocked', 'full', 'denied'],
  ['unavailable', 'unavailable', 'full', 'denied'],
  ['granted', 'blocked', 'full', 'whileUsing'],
  ['granted', 'granted', 'reduced', 'imprecise'],
  ['granted', 'granted', 'full', 'always'],
])(
  'while using %s, always %s and %s accuracy is %s',
  async (whileUsing, always, accuracy, expected) => {
    expect(
      await load(whileUsing, always, accuracy).locationAccess.check(),
    ).toBe(expected);
  },
);

it.each([
  [
    'granted',
    ['ios.permission.LOCATION_WHEN_IN_USE', 'ios.permission.LOCATION_ALWAYS'],
  ],
  ['blocked', ['ios.permission.LOCATION_WHEN_IN_USE']],
])(
  'asks for Always only once While Using is granted (%s)',
  async (answer, asked) => {
    const {locationAccess, request} = load(answer, answer);
    await locationAccess.request();
    expect(request.mock.calls.flat()).toEqual(asked);
  },
);

it('gives the position, or null when there is none', async () => {
  const {currentPosition, getCurrentPosition} = load('granted', 'blocked');
  getCurrentPosition
    .mockImplementationOnce((_, found) =>
      found({coords: {latitude: 51.5, longitude: -0.1}}),
    )
    .mockImplementationOnce((_, _found, failed) => failed({code: 3}));
  expect(await currentPosition()).toEqual({lat: 51.5, lng: -0.1});
  expect(await currentPosition()).toBeNull();
});

it('does not look for the position without permission', async () => {
  const {currentPosition, getCurrentPosition} = load('denied', 'denied');
  expect(await currentPosition()).toBeNull();
  expect(getCurrentPosition).not.toHaveBeenCalled();
});
