import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createDeviceDependencies } from '@/adapters/createDeviceDependencies';
import { lockPhoneToPortrait } from '@/adapters/lockPhoneToPortrait';
import { App } from '@/App';
import { startAppServices } from '@/services/startAppServices';

void preventAutoHideAsync();
lockPhoneToPortrait();

// Services outlive React's root, which Android remounts when it recreates the activity.
const services = startAppServices(createDeviceDependencies());

registerRootComponent(() => createElement(App, { services }));
