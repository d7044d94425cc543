import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { createPhoneServices } from '@/services/phone/phoneServices';
import { parseSettings } from '@/services/phone/settings';

const services = createPhoneServices(parseSettings(Constants.expoConfig?.extra));

function Sayfa(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Sayfa);
