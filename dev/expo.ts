// Runs Expo's CLI on the browser entry, with nothing fetched from the network.
import { spawn } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Their libraries load these by address, and would otherwise ask a CDN. */
const SERVED_AS_THEY_ARE = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
];
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

for (const file of SERVED_AS_THEY_ARE) {
  copyFileSync(require.resolve(file), join(__dirname, 'public', basename(file)));
}

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  cwd: __dirname,
  env: { ...process.env, ...OFFLINE },
  stdio: 'inherit',
});
expo.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => expo.kill());
