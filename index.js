// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createIosServices} from './src/platform/iosServices';

const services = createIosServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, {services}));
