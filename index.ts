import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

function Root(): ReactElement {
  return createElement(SafeAreaProvider, null, createElement(App, { services }));
}

void preventAutoHideAsync();
registerRootComponent(Root);
