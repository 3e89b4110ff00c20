import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

// app.config.ts validates this value. Metro's cache can keep an outdated inlined variable.
const services = createNativeServices(Constants.expoConfig?.extra?.apiUrl as string);

registerRootComponent(() => createElement(App, { services }));
