import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';
import { unavailableBilling } from '@/services/billing';
import { createHttpDefinitionsClient } from '@/services/definitionsClient';
import type { AppServices } from '@/stores/AppServices';

const services: AppServices = {
  ...createDeviceServices(),
  billing: unavailableBilling,
  crashReporter: { reportError: (error) => console.warn(error) },
  definitions: createHttpDefinitionsClient('http://localhost:8000'),
};

registerRootComponent(() => <AppRoot services={services} />);
