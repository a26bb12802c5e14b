/**
 * Bytes as a string with one character, 0 to 255, for each. That is what `atob` gives, and Hermes
 * joins and searches strings natively, where a Uint8Array would take an interpreted loop.
 */
export type Bytes = string;

export const bytesOf = (...values: number[]): Bytes => String.fromCharCode(...values);

/** The sum modulo 256. */
export function byteSum(bytes: Bytes): number {
  let sum = 0;
  for (let i = 0; i < bytes.length; i++) sum += bytes.charCodeAt(i);
  return sum & 0xff;
}

export const hasBit = (flags: number, bit: number): boolean => (flags & (1 << bit)) !== 0;
