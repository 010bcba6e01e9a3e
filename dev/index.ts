import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { loadCanvasKit } from './browser/loadCanvasKit';

// Skia reads `globalThis.CanvasKit` when it is imported, so the app is imported afterwards.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await loadCanvasKit();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
