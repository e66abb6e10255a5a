import { createDeviceServices } from './src/device/deviceServices';
import { registerServiceWorker } from './src/device/offline/registerServiceWorker';
import { startApp } from './src/startApp';

// An attached profiler captures stack traces, and V8 parses the whole bundle again for a trace that
// includes its top-level frame. A microtask has no such frame, so profiling does not slow start-up.
queueMicrotask(() => {
  startApp(createDeviceServices());
  void registerServiceWorker();
});
