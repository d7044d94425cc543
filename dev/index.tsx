import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { ThemeProvider } from '@/contexts/theme';

import { AccountChooser } from './AccountChooser';
import { createDevServices } from './devServices';
import { forgetEarlierRun } from './forgetEarlierRun';
import { keepLayoutOfCoveredScreens } from './preview/coveredScreens';

if (Platform.OS === 'web') keepLayoutOfCoveredScreens();

const services = createDevServices();
const earlierRunForgotten = forgetEarlierRun(services.firebase.auth);

function SayfaInDevelopment(): ReactElement {
  use(earlierRunForgotten);
  return (
    <SafeAreaProvider>
      <App services={services} />
      <ThemeProvider>
        <AccountChooser />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

registerRootComponent(SayfaInDevelopment);
