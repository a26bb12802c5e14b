import * as MapLibre from '@maplibre/maplibre-react-native';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import * as Battery from 'expo-battery';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';
import * as MailComposer from 'expo-mail-composer';
import * as Notifications from 'expo-notifications';
import { Accelerometer } from 'expo-sensors';
import * as Sharing from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import * as SQLite from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { createElement } from 'react';
import {
  Appearance,
  AppState,
  Linking,
  PermissionsAndroid,
  Platform,
  Share,
  Vibration,
} from 'react-native';
import * as ble from 'react-native-ble-plx';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { zip } from 'react-native-zip-archive';
import gazetteerAsset from './assets/gazetteer.bin';
import { version } from './package.json';
import { createApp } from './src/app';
import { createDiagnostics } from './src/diagnostics/diagnostics';
import { createFeedback } from './src/diagnostics/feedback';
import { createPhoneAccelerometer } from './src/phone/accelerometer';
import { createBleRadio } from './src/phone/ble-radio';
import { keepOutOfCloudBackup } from './src/phone/cloud-backup';
import { datadogMonitor } from './src/phone/datadog-monitor';
import { documentFiles } from './src/phone/document-files';
import { gazetteerLoader } from './src/phone/gazetteer-asset';
import { locationGps } from './src/phone/location-gps';
import { nativeMap } from './src/phone/native-map';
import { phoneHandset } from './src/phone/phone-handset';
import { phoneLocale } from './src/phone/phone-locale';
import { phoneMailer } from './src/phone/phone-mailer';
import { randomIds } from './src/phone/random-ids';
import { sqliteFile } from './src/phone/sqlite-file';
import { shareThemeWithSystem } from './src/phone/system-theme';
import { systemTime } from './src/phone/system-time';
import { createGazetteer } from './src/places/gazetteer';
import { Root } from './src/screens/launch/Root';
import { mapTilerStyleUrls } from './src/screens/map/maptiler';

const { OS: os, Version: osVersion } = Platform;
const monitor = datadogMonitor({
  clientToken: process.env.EXPO_PUBLIC_DATADOG_CLIENT_TOKEN,
  applicationId: process.env.EXPO_PUBLIC_DATADOG_APPLICATION_ID,
  site: process.env.EXPO_PUBLIC_DATADOG_SITE,
  env: __DEV__ ? 'development' : 'production',
  loadSdk: () => import('expo-datadog'),
  ErrorUtils,
});
const diagnostics = createDiagnostics({ monitor, clock: systemTime });
const { report } = diagnostics;
// This defines the location task, which must happen as the bundle loads.
const gps = locationGps({ Location, TaskManager, os, now: systemTime.now, report });
const files = documentFiles({ FileSystem, Sharing, DocumentPicker, zip });

SplashScreen.preventAutoHideAsync().catch(report);
keepOutOfCloudBackup({
  os,
  FileSystem,
  loadBlobUtil: () => import('react-native-blob-util'),
}).catch(report);

const launching = createApp({
  time: systemTime,
  newId: randomIds(Crypto),
  database: sqliteFile(SQLite, files),
  files,
  gps,
  radio: createBleRadio({ ble, permissions: PermissionsAndroid, os, osVersion }),
  accelerometer: createPhoneAccelerometer(Accelerometer, os),
  handset: phoneHandset({
    AppState,
    Linking,
    Vibration,
    Battery,
    KeepAwake,
    Notifications,
    os,
    report,
  }),
  places: createGazetteer(
    gazetteerLoader({ Asset, File: FileSystem.File }, gazetteerAsset),
    report,
  ),
  diagnostics,
  feedback: createFeedback({
    mailer: phoneMailer(MailComposer, Share),
    address: process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS,
    build: `${version}, ${os} ${osVersion}`,
  }),
  locale: phoneLocale(Localization),
  version,
});
launching.then(({ logbook }) => shareThemeWithSystem(Appearance, logbook.settings)).catch(report);

const maps = {
  MapView: nativeMap(MapLibre),
  styleUrls: mapTilerStyleUrls({
    key: process.env.EXPO_PUBLIC_MAPTILER_KEY,
    dayStyle: process.env.EXPO_PUBLIC_MAPTILER_DAY_STYLE,
    nightStyle: process.env.EXPO_PUBLIC_MAPTILER_NIGHT_STYLE,
  }),
};

function onShown(): void {
  SplashScreen.hide();
  gps.warmUp();
}

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(Root, { launching, maps, onShown })),
);
