import { createDeviceServices } from './src/device/deviceServices';
import { startApp } from './src/startApp';

startApp(createDeviceServices());
