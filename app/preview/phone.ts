import './phoneSize';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {startApp} from '../src/core/startApp';
import {clockChannel} from './clockChannel';

// The app reads the server's time whenever it comes to the foreground.
clockChannel.onmessage = () =>
  document.dispatchEvent(new Event('visibilitychange'));

// Fetched now, since a phone has its fonts when it is offline too.
document.fonts.forEach(font => font.load());

startApp();
createRoot(document.getElementById('phone')!).render(createElement(App));
