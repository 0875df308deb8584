import {createEngine} from './createEngine';
import {devicePorts} from './devicePorts';

export const engine = createEngine(devicePorts);

export const {store, persistor} = engine;
