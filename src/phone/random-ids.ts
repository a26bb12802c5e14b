import type * as ExpoCrypto from 'expo-crypto';
import { v4 } from 'uuid';

/** Left to itself, uuid looks for a global `crypto`, which Hermes does not have. */
export function randomIds(Crypto: Pick<typeof ExpoCrypto, 'getRandomValues'>): () => string {
  // Not getRandomBytes, which falls back to Math.random in a development build.
  return () => v4({ random: Crypto.getRandomValues(new Uint8Array(16)) });
}
