import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import { AccountChooser } from './AccountChooser';
import { createDevServices } from './devServices';
import { forgetEarlierRun } from './forgetEarlierRun';

const services = createDevServices();
const earlierRunForgotten = forgetEarlierRun(services.firebase.auth);

function SayfaInDevelopment(): ReactElement {
  use(earlierRunForgotten);
  return (
    <SafeAreaProvider>
      <App services={services} />
      <AccountChooser />
    </SafeAreaProvider>
  );
}

registerRootComponent(SayfaInDevelopment);
