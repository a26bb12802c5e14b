import { setImmediate as settle } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createDiagnostics } from '../../src/diagnostics/diagnostics';
import { datadogMonitor } from '../../src/phone/datadog-monitor';
import { createLive, patchLive } from '../../src/time/live';
import { plantedError, SECRETS, secretsIn } from '../diagnostics/planted';
import { datadog } from './doubles/datadog';

const ACCOUNT = { clientToken: 'token', applicationId: 'id', site: 'EU1', env: 'production' };

async function launch(safetyAccepted = true) {
  const { sdk, native, ErrorUtils, console } = datadog();
  const loadSdk = vi.fn().mockResolvedValue(sdk);
  const monitor = datadogMonitor({ ...ACCOUNT, loadSdk, ErrorUtils } as never);
  const diagnostics = createDiagnostics({ monitor, clock: { now: () => 0 } });
  const settings = createLive({ safetyAccepted, monitoring: true });
  diagnostics.attach(settings);
  await settle();
  const sent = (kind: string) => native.filter(([call]) => call === kind).map(([, what]) => what);
  return { diagnostics, settings, native, sent, loadSdk, ErrorUtils, console };
}

test.each([undefined, ''])('there is no monitor when the token is %j', (clientToken) => {
  const loadSdk = vi.fn();
  expect(datadogMonitor({ ...ACCOUNT, clientToken, loadSdk } as never)).toBeNull();
  expect(loadSdk).not.toHaveBeenCalled();
});

test('the SDK is never loaded for a user who opts out on the notice', async () => {
  const { settings, loadSdk } = await launch(false);
  settings.set({ safetyAccepted: true, monitoring: false });
  await settle();
  expect(loadSdk).not.toHaveBeenCalled();
});

test('reports crashes, and tracks no request, tap, screen or vital', async () => {
  const { sent } = await launch();
  const rumConfiguration = {
    applicationId: 'id',
    nativeCrashReportEnabled: true,
    trackBackgroundEvents: true,
    trackResources: false,
    trackInteractions: false,
    trackFrustrations: false,
    nativeInteractionTracking: false,
    nativeViewTracking: false,
    vitalsUpdateFrequency: 'NEVER',
    telemetrySampleRate: 0,
  };
  expect(sent('initialize')).toMatchObject([
    { clientToken: 'token', site: 'EU1', rumConfiguration },
  ]);
});

test('an event is a custom action in the one view', async () => {
  const { diagnostics, native } = await launch();
  diagnostics.event({ name: 'recording_stopped', durationS: 60, points: 61 });
  expect(native.slice(1)).toEqual([
    ['view', 'app'],
    ['action', ['CUSTOM', 'recording_stopped', { durationS: 60, points: 61 }]],
  ]);
});

test('opting out withdraws consent and clears the queue, and opting in grants it again', async () => {
  const { settings, native } = await launch();
  patchLive(settings, { monitoring: false });
  patchLive(settings, { monitoring: true });
  await settle();
  expect(native.slice(2)).toEqual([
    ['consent', 'not_granted'],
    ['clear', undefined],
    ['consent', 'granted'],
    ['view', 'app'],
  ]);
});

test('nothing private gets out of a reported, logged or fatal error', async () => {
  const { diagnostics, native, sent, ErrorUtils, console } = await launch();
  diagnostics.report(plantedError());
  console.error(SECRETS.join(' '), plantedError());
  ErrorUtils.getGlobalHandler()(plantedError(), true);

  expect(secretsIn(native)).toEqual([]);
  const stacktrace = '    at anonymous (address at main.jsbundle:1:20345)';
  expect(sent('error')).toEqual([
    { message: 'Error', source: 'CUSTOM', stacktrace, context: {} },
    { message: 'Error', source: 'SOURCE', stacktrace, context: { '_dd.error.is_crash': true } },
  ]);
  expect(sent('crash')).toEqual([`Error\n${stacktrace}`]);
});
