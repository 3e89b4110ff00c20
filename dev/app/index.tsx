import { App } from '@fanari/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createDevServices } from './src/createDevServices';

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
