// This import must be first for Fast Refresh to work in a browser.
import '@expo/metro-runtime';

import { createDeviceServices } from '../src/device/deviceServices';
import { startApp } from '../src/startApp';

startApp(createDeviceServices());
