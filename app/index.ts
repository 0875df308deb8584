// First, since uuid needs it and Hermes has none.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {startApp} from './src/core/startApp';

void startApp();
AppRegistry.registerComponent(name, () => App);
