export {
  AccountPreferencesContext,
  DevicePreferencesContext,
  loadPreferences,
  type Preference,
  usePreference,
} from './preferences';
export { createAccountStorage, createDeviceStorage, ScopedStorage } from './scoped-storage';
