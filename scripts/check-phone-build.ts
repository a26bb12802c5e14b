/** Checks as much of the phone build as needs neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

/** Ours and those in our libraries' manifests. What Gradle fetches for them cannot be seen here. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const IOS_USAGE_TEXTS = [
  'NSBluetoothAlwaysUsageDescription',
  // The development client's. It takes this out of a release build itself.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const CLI_SETTINGS = { CI: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

interface NativeModule {
  name: string;
  path: string;
}

function run(cwd: string, tool: string, ...args: string[]): string {
  const env = { ...process.env, ...CLI_SETTINGS, DATADOG_API_KEY: '' };
  return execFileSync(resolve('node_modules/.bin', tool), args, { cwd, env, encoding: 'utf8' });
}

function checkLinking(platform: 'android' | 'ios'): NativeModule[] {
  const { dependencies, duplicates } = JSON.parse(
    run('.', 'expo-modules-autolinking', 'verify', '--json', '--platform', platform),
  ) as Record<'dependencies' | 'duplicates', NativeModule[]>;
  assert.deepEqual(duplicates, []);
  console.log(`${platform}: ${dependencies.length} native modules, each linked once`);
  return dependencies;
}

/** In a copy, as prebuild rewrites package.json. */
function prebuild(copy: string): void {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/icons']) {
    fs.cpSync(name, join(copy, name), { recursive: true });
  }
  fs.symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  run(copy, 'expo', 'prebuild', '--no-install');
}

async function checkManifest(project: string, modules: NativeModule[]): Promise<void> {
  const main = join(project, 'android/app/src/main');
  const ours = await readAndroidManifestAsync(join(main, 'AndroidManifest.xml'));
  const paths = modules.map(({ path }) => join(path, 'android/src/main/AndroidManifest.xml'));
  const theirs = await Promise.all(paths.filter(fs.existsSync).map(readAndroidManifestAsync));
  const entries = [ours, ...theirs].flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const merged = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') merged.delete($['android:name']);
  assert.deepEqual([...merged].sort(), ANDROID_PERMISSIONS);

  const application = getMainApplicationOrThrow(ours).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = fs.readFileSync(join(main, 'res/xml/data_extraction_rules.xml'), 'utf8');
  for (const way of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${way}>.*<exclude domain="file" path="\\.".*</${way}>`, 's'));
  }
  console.log(`android: exactly the ${merged.size} permissions, no backup and no transfer`);
}

function checkPlists(project: string): void {
  type Plists = Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
  const config = JSON.parse(run(project, 'expo', 'config', '--type', 'introspect', '--json')) as {
    _internal: { modResults: { ios: Plists } };
  };
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const usageTexts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageTexts.sort(), IOS_USAGE_TEXTS);
  for (const key of usageTexts) {
    assert.doesNotMatch(String(infoPlist[key]), /PRODUCT_NAME/, `${key} is a library's stock text`);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes, ['bluetooth-central', 'location']);
  assert.equal(infoPlist.UIFileSharingEnabled, undefined);
  assert.deepEqual(entitlements, {});
  console.log('ios: exactly the usage texts and background modes, and no entitlement');
}

function checkBundles(output: string): void {
  run('.', 'expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output);
  for (const platform of ['android', 'ios']) {
    const folder = join(output, '_expo/static/js', platform);
    const map = fs.readdirSync(folder).find((name) => name.endsWith('.hbc.map'));
    assert.ok(map, `There is no Hermes bytecode for ${platform}`);
    const { sources } = JSON.parse(fs.readFileSync(join(folder, map), 'utf8')) as {
      sources: string[];
    };
    assert.ok(sources.includes('/index.ts'), 'The source map names its files in a new way');
    const standIns = sources.filter((source) => /^\/(dev|test)\//.test(source));
    assert.deepEqual(standIns, []);
    console.log(`${platform}: ${sources.length} modules as bytecode, none from dev/ or test/`);
  }
}

async function checkPhoneBuild(): Promise<void> {
  const scratch = fs.mkdtempSync(join(tmpdir(), 'phone-build-'));
  const project = join(scratch, 'project');
  try {
    checkLinking('ios');
    const androidModules = checkLinking('android');
    prebuild(project);
    await checkManifest(project, androidModules);
    checkPlists(project);
    checkBundles(join(scratch, 'bundles'));
  } finally {
    fs.rmSync(scratch, { recursive: true });
  }
}

void checkPhoneBuild();
