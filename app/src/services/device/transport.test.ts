import {settle} from '../../testing/virtualTime';
import {transport} from './transport';

// React Native's own XMLHttpRequest and FormData run here, over a fake of the module beneath them.
const mockNetworking = {
  listeners: {},
  sendRequest: jest.fn((...call) => call[8](1)),
  abortRequest: jest.fn(),
};

jest.mock('./serverAddress', () => ({serverAddress: 'https://server.test'}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener(name, listener) {
      mockNetworking.listeners[name] = listener;
      return {remove() {}};
    },
    sendRequest: (...call) => mockNetworking.sendRequest(...call),
    abortRequest: id => mockNetworking.abortRequest(id),
  },
}));
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;

const emit = (name, ...values) =>
  mockNetworking.listeners[name]([1, ...values]);
const lastRequest = () => {
  const [method, , url, headers, body] =
    mockNetworking.sendRequest.mock.lastCall;
  return {method, url, headers, body};
};

test('an upload sends its fields, then the file, and reports progress and the answer', async () => {
  const onProgress = jest.fn();
  const upload = {uri: 'file:///a.jpg', fields: {session: '{}'}};
  const answer = transport({
    method: 'POST',
    path: '/sessions/a/photo',
    token: 'secret',
    upload,
    onProgress,
  });
  await settle();
  expect(lastRequest()).toMatchObject({
    method: 'POST',
    url: 'https://server.test/sessions/a/photo',
  });
  expect(lastRequest().headers).toEqual({authorization: 'Bearer secret'});
  expect(lastRequest().body.getParts()).toMatchObject([
    {fieldName: 'session', string: '{}'},
    {fieldName: 'photo', uri: 'file:///a.jpg', name: 'photo.jpg'},
  ]);

  emit('didSendNetworkData', 25, 100);
  emit('didReceiveNetworkResponse', 409, {}, '');
  emit('didReceiveNetworkData', '{"code":"duo_ended"}');
  emit('didCompleteNetworkResponse', '', false);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
  expect(await answer).toEqual({status: 409, body: '{"code":"duo_ended"}'});
});

test.each([false, true])(
  'a request that iOS fails is rejected (timed out: %s)',
  async timedOut => {
    const answer = transport({
      method: 'PATCH',
      path: '/me',
      json: {weeklyGoal: 4},
    });
    expect(lastRequest()).toMatchObject({
      headers: {'content-type': 'application/json'},
      body: '{"weeklyGoal":4}',
    });
    emit('didCompleteNetworkResponse', 'The connection was lost', timedOut);
    await expect(answer).rejects.toThrow('No answer');
  },
);

test('an abort stops the request', async () => {
  const controller = new AbortController();
  const answer = transport({
    method: 'GET',
    path: '/home',
    signal: controller.signal,
  });
  controller.abort();
  await expect(answer).rejects.toThrow('No answer');
  expect(mockNetworking.abortRequest).toHaveBeenCalledWith(1);
});
