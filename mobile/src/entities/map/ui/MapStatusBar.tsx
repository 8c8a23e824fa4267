import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Makes the status bar light while it lies over imagery. Offline, it lies over the offline bar. */
export function MapStatusBar() {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return isFocused && isOnline ? <StatusBar style="light" /> : null;
}
