// This import must be first for Fast Refresh to work in a browser.
import '@expo/metro-runtime';

import { startApp } from '../../src/startApp';
import { createDemoServices } from './demoServices';

startApp(createDemoServices());
