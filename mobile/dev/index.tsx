import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';
import { createHttpDefinitionsClient } from '@/services/definitionsClient';

import { browserFiles, browserReminders, createBrowserClipPlayer } from './browserServices';
import { createDevEnvironment } from './createDevEnvironment';
import { getApiUrl } from './getApiUrl';
import { DeveloperPanel } from './panel/DeveloperPanel';

const environmentPromise = createDevEnvironment({
  ...createDeviceServices(),
  ...(Platform.OS === 'web' && {
    clipPlayer: createBrowserClipPlayer(),
    files: browserFiles,
    reminders: browserReminders,
  }),
  crashReporter: { reportError: (error) => console.warn(error) },
  definitions: createHttpDefinitionsClient(getApiUrl()),
});

function DevApp(): ReactElement {
  const environment = use(environmentPromise);
  return (
    <AppRoot services={environment.services}>
      <DeveloperPanel {...environment} />
    </AppRoot>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
