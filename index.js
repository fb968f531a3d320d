import './global.css';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App, configureApp} from './src/App';
import {phoneServices} from './src/services/phone';

configureApp(phoneServices);
AppRegistry.registerComponent('main', () => () => createElement(App, {services: phoneServices}));
