/** A test compares this with the package.json of each library. */
export const LIBRARY_LICENSE = 'MIT';

/** The main packages in the app. */
export const LIBRARY_NAMES = [
  '@bugsnag/expo',
  '@expo/vector-icons',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@shopify/flash-list',
  '@tanstack/react-query',
  'axios',
  'expo',
  'expo-router',
  'nativewind',
  'react',
  'react-native',
  'react-native-circular-progress',
  'react-native-gesture-handler',
  'react-native-modal',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'ts-fsrs',
  'zod',
  'zustand',
];
