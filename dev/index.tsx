import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import { AccountChooser } from './AccountChooser';
import { createDevServices } from './devServices';

const services = createDevServices();

function SayfaInDevelopment(): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <AccountChooser />
    </SafeAreaProvider>
  );
}

registerRootComponent(SayfaInDevelopment);
