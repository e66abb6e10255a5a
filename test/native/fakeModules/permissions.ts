import { NativeModules } from 'react-native';

/** Replaces the native module of react-native-permissions. Call it before importing that library. */
export function installPermissionsModule() {
  NativeModules.RNPermissions = {
    canScheduleExactAlarms: jest.fn(),
    openSettings: jest.fn(),
    request: jest.fn(),
  };
  return NativeModules.RNPermissions;
}
