import type * as ExpoDocumentPicker from 'expo-document-picker';
import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';
import type * as ZipArchive from 'react-native-zip-archive';
import type { Files, FileSink, PickedFile } from '../exchange/files';

interface Libraries {
  FileSystem: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;
  Sharing: Pick<typeof ExpoSharing, 'shareAsync'>;
  DocumentPicker: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>;
  zip: typeof ZipArchive.zip;
}

/** Most of expo-file-system is synchronous, and throws where our callers expect a rejection. */
const promising =
  <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
  (...args: Args): Promise<Result> =>
    new Promise((resolve) => resolve(work(...args)));

export function documentFiles({ FileSystem, Sharing, DocumentPicker, zip }: Libraries): Files {
  const { Directory, File, FileMode, Paths } = FileSystem;

  // The library's own joining leaves [ ] ^ and | unescaped, and Android then refuses the URI.
  const uriOf = (path: string): string =>
    Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
  const fileAt = (path: string): ExpoFileSystem.File => new File(uriOf(path));
  const folderAt = (path: string): ExpoFileSystem.Directory => new Directory(uriOf(path));
  // The zip library takes off "file://" but decodes nothing.
  const zipPathOf = (path: string): string => decodeURIComponent(uriOf(path));

  function create(path: string): FileSink {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.Truncate);
    return {
      write: promising((bytes) => handle.writeBytes(bytes)),
      close: promising(() => handle.close()),
    };
  }

  function removeUri(uri: string): void {
    [new File(uri), new Directory(uri)].find(({ exists }) => exists)?.delete();
  }

  function list(path: string): string[] {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  }

  function sizeBytes(path: string): number | null {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  }

  function pickedFile({ name, uri }: ExpoDocumentPicker.DocumentPickerAsset): PickedFile {
    const copy = new File(uri);
    return {
      name,
      sizeBytes: copy.size,
      read: promising((offset, length) => {
        const handle = copy.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),
      discard: promising(() => removeUri(uri)),
    };
  }

  return {
    create: promising(create),
    async move(from, to) {
      folderAt(to.split('/').slice(0, -1).join('/')).create({
        intermediates: true,
        idempotent: true,
      });
      await fileAt(from).move(fileAt(to));
    },
    remove: promising((path) => removeUri(uriOf(path))),
    list: promising(list),
    sizeBytes: promising(sizeBytes),
    zip: async (paths, target) => void (await zip(paths.map(zipPathOf), zipPathOf(target))),
    share: (path, mimeType) => Sharing.shareAsync(uriOf(path), { mimeType }),
    async pick() {
      // iOS has no type for GPX, so any filter would grey those files out.
      const choice = { type: '*/*', multiple: true, copyToCacheDirectory: true };
      const { assets } = await DocumentPicker.getDocumentAsync(choice);
      return assets?.map(pickedFile) ?? [];
    },
    freeBytes: promising(() => Paths.availableDiskSpace ?? null),
  };
}
