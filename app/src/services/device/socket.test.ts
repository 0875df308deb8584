import {DeviceEventEmitter} from 'react-native';
import {socket} from './socket';

// React Native's own WebSocket runs here, over a fake of the module beneath it.
jest.mock('./serverAddress', () => ({serverAddress: 'https://server.test'}));
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
    addListener() {},
    removeListeners() {},
  },
}));
global.WebSocket = jest.requireActual(
  'react-native/Libraries/WebSocket/WebSocket',
).default;

const NativeWebSocket = jest.requireMock(
  'react-native/Libraries/WebSocket/NativeWebSocketModule',
).default;

const open = () => {
  const listeners = {onText: jest.fn(), onClose: jest.fn()};
  const opened = socket('secret', listeners);
  const [address, , options, id] = NativeWebSocket.connect.mock.lastCall;
  const emit = (name, event = {}) =>
    DeviceEventEmitter.emit(name, {id, ...event});
  return {...listeners, ...opened, address, options, id, emit};
};

test('the token goes in a header, and text goes both ways', () => {
  const {address, options, id, emit, send, onText} = open();
  expect([address, options]).toEqual([
    'wss://server.test/live',
    {headers: {Authorization: 'Bearer secret'}},
  ]);
  emit('websocketOpen');
  emit('websocketMessage', {type: 'text', data: 'hello'});
  send('ping');
  expect(onText.mock.calls).toEqual([['hello']]);
  expect(NativeWebSocket.send).toHaveBeenCalledWith('ping', id);
});

test('a failed handshake is a close', () => {
  const {emit, onClose} = open();
  emit('websocketFailed', {message: '401'});
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('nothing is heard after closing', () => {
  const {emit, close, onText, onClose} = open();
  emit('websocketOpen');
  close();
  emit('websocketMessage', {type: 'text', data: 'late'});
  emit('websocketClosed', {code: 1000});
  expect([onText.mock.calls, onClose.mock.calls]).toEqual([[], []]);
  expect(NativeWebSocket.close).toHaveBeenCalled();
});
