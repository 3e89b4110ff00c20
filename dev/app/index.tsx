import { App } from '@fanari/mobile/src/App';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { preloadPages } from './src/browserAssetReader';
import { createDevServices } from './src/createDevServices';
import { suppressDragClicks } from './src/suppressDragClicks';

if (Platform.OS === 'web') {
  preloadPages();
  suppressDragClicks();
}

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
