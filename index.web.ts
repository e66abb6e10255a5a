import { createDeviceServices } from './src/device/deviceServices';
import { registerServiceWorker } from './src/device/offline/registerServiceWorker';
import { startApp } from './src/startApp';

startApp(createDeviceServices());
void registerServiceWorker();
