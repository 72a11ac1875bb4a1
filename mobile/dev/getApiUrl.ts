import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 8000;

/** Defaults to the host that served the bundle, which a phone on the same network can reach. */
export function getApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${API_PORT}`;
}
