import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

/** Only one tab can have the database open. The lock is held until this one closes. */
function becomeOnlyTab(): Promise<void> {
  const explain = setTimeout(() => {
    document.querySelector('.message')!.textContent =
      'Trip Recording is open in another tab. Close that one to go on here.';
  }, 1000);
  return new Promise((resolve) => {
    void navigator.locks.request('trip-recording', () => {
      clearTimeout(explain);
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function start(): Promise<void> {
  await Promise.all([becomeOnlyTab(), LoadSkiaWeb({ locateFile: (file) => `/${file}` })]);
  // Skia binds CanvasKit as it is imported, so the app is loaded only now.
  const { Workbench } = await import('./Workbench');
  registerRootComponent(Workbench);
}

void start();
