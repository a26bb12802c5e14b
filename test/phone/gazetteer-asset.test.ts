import { expect, test } from 'vitest';
import { gazetteerLoader } from '../../src/phone/gazetteer-asset';

const MODULE_ID = 7;
const BYTES = Uint8Array.of(1, 2, 3);

/** As in a release build, the asset can be read only at its local address, once downloaded. */
function librariesWith(uri, localUri) {
  const files = new Map();
  const asset = {
    uri,
    localUri: null,
    async downloadAsync() {
      files.set(localUri, BYTES);
      return Object.assign(asset, { localUri });
    },
  };
  return {
    Asset: { fromModule: (id) => ({ [MODULE_ID]: asset })[id] },
    File: function (address) {
      return { bytes: async () => files.get(address) };
    },
  };
}

test.each([
  ['Android', 'assets_gazetteer', 'file:///cache/ExponentAsset-1.bin'],
  ['iOS', 'file:///App.app/gazetteer.bin', 'file:///App.app/gazetteer.bin'],
])('reads the bundled file on %s', async (_, uri, localUri) => {
  expect(await gazetteerLoader(librariesWith(uri, localUri), MODULE_ID)()).toBe(BYTES);
});

test('rejects when the asset comes without a file', async () => {
  const load = gazetteerLoader(librariesWith('assets_gazetteer', null), MODULE_ID);
  await expect(load()).rejects.toThrow('no file');
});
