import '@/theme/global.css';

import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '@/theme/fonts';
import { useColors } from '@/theme/useColors';

import { BackgroundTasks } from './BackgroundTasks';
import { FallbackScreen } from './FallbackScreen';
import { StorageAlerts } from './StorageAlerts';
import { useHydration } from './useHydration';

void SplashScreen.preventAutoHideAsync();

const LOAD_FAILURES = {
  unreadable: {
    icon: 'hard-drive',
    title: 'Couldn’t open your progress',
    message: 'Nothing has been changed. Check that your phone has free space, then try again.',
  },
  newerVersion: {
    icon: 'circle-up',
    title: 'Update Moasori',
    message: 'Your progress was saved by a newer version. It is safe, and opens after you update.',
  },
};

const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const { status, retryHydration } = useHydration();
  // If a font fails to load, the system font is still readable.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (status !== 'ready') {
    return (
      <FallbackScreen
        {...LOAD_FAILURES[status]}
        actionLabel="Try again"
        onAction={retryHydration}
      />
    );
  }
  return (
    <GestureHandlerRootView>
      <View className="flex-1 bg-background">
        <StatusBar style="auto" />
        <BackgroundTasks />
        <StorageAlerts />
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
          <Stack.Screen name="session" options={FULL_SCREEN_OPTIONS} dangerouslySingular />
          <Stack.Screen name="lesson/[id]" options={FULL_SCREEN_OPTIONS} />
          <Stack.Screen name="drill" options={FULL_SCREEN_OPTIONS} />
          <Stack.Screen name="upgrade" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </View>
    </GestureHandlerRootView>
  );
}
