// This import must be first for Fast Refresh to work in a browser.
import '@expo/metro-runtime';

import { createDeviceServices } from '../src/device/deviceServices';
import { startApp } from '../src/startApp';
import { getDevApiUrl } from './getDevApiUrl';

startApp(createDeviceServices({ apiUrl: getDevApiUrl() }));
