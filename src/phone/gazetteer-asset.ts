import type { Asset } from 'expo-asset';
import type { File } from 'expo-file-system';

interface Libraries {
  Asset: Pick<typeof Asset, 'fromModule'>;
  File: new (uri: string) => Pick<File, 'bytes'>;
}

/** `moduleId` is what the bundler gives for assets/gazetteer.bin. */
export function gazetteerLoader(
  { Asset, File }: Libraries,
  moduleId: number,
): () => Promise<Uint8Array> {
  return async () => {
    // On Android a bundled asset is no file until this copies it to the cache. It needs no network.
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    if (localUri === null) throw new Error('The gazetteer asset has no file');
    return new File(localUri).bytes();
  };
}
