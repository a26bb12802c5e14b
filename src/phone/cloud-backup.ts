import type * as ExpoFileSystem from 'expo-file-system';
import type BlobUtil from 'react-native-blob-util';
import type { PhoneOs } from './phone-os';

interface Parts {
  os: PhoneOs;
  FileSystem: Pick<typeof ExpoFileSystem, 'Paths'>;
  /** The library is not linked on Android, where it would add seven permissions. */
  loadBlobUtil: () => Promise<{ default: Pick<typeof BlobUtil, 'ios'> }>;
}

/**
 * Marks the documents folder, and with it the database and every export, to stay out of iCloud.
 * The mark can get lost, so it is set at each launch. On Android the manifest does this job.
 */
export async function keepOutOfCloudBackup({ os, FileSystem, loadBlobUtil }: Parts): Promise<void> {
  if (os !== 'ios') return;
  const { ios } = (await loadBlobUtil()).default;
  // The library puts "file://" in front again and reads the result as a URL, so escapes stay.
  await ios.excludeFromBackupKey(FileSystem.Paths.document.uri.replace('file://', ''));
}
