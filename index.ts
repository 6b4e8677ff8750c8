import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
