import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';
import { unavailableBilling } from '@/services/billing';
import { startCrashReporter } from '@/services/bugsnagCrashReporter';
import { createHttpDefinitionsClient } from '@/services/definitionsClient';
import type { AppServices } from '@/stores/AppServices';

const services: AppServices = {
  // First, because it turns off NetInfo's request to a Google host, which Bugsnag would trigger.
  ...createDeviceServices(),
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  billing: unavailableBilling,
  definitions: createHttpDefinitionsClient(process.env.EXPO_PUBLIC_API_URL),
};

registerRootComponent(() => <AppRoot services={services} />);
