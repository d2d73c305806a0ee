import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { BROWSER_SERVICES } from './browser/browserServices';
import { installBrowserPolyfills } from './browser/installBrowserPolyfills';
import { PhoneFrame } from './browser/PhoneFrame';

const isBrowser = Platform.OS === 'web';
if (isBrowser) installBrowserPolyfills();

const services = { ...createDeviceServices(), ...(isBrowser && BROWSER_SERVICES) };
const Frame = isBrowser ? PhoneFrame : SafeAreaProvider;

function DevRoot(): ReactElement {
  return (
    <Frame>
      <App services={services} />
    </Frame>
  );
}

void preventAutoHideAsync();
registerRootComponent(DevRoot);
