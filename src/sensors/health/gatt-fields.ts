import type { Bytes } from '../bluetooth/bytes';

/** Reads the fields of a packet one after another. */
export interface Fields {
  uint: (byteCount: number) => number;
  /** IEEE 11073's 16-bit decimal number. Null for its marks: not a number, infinite, reserved. */
  sfloat: () => number | null;
  /** The same in 32 bits. */
  float: () => number | null;
  /** What the device's clock showed, read as if it were UTC. Null when the date is unknown. */
  dateTime: () => number | null;
  skip: (byteCount: number) => void;
  /** Whether more was read than the packet holds. */
  overran: () => boolean;
}

const signed = (value: number, bits: number): number => (value << (32 - bits)) >> (32 - bits);

function decimal(raw: number, mantissaBits: number, exponentBits: number): number | null {
  // The five marks have no exponent, and lie around the mantissa's change of sign.
  if (Math.abs(raw - 2 ** (mantissaBits - 1)) <= 2) return null;
  const mantissa = signed(raw, mantissaBits);
  const exponent = signed(raw >>> mantissaBits, exponentBits);
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}

export function fieldsOf(packet: Bytes): Fields {
  let offset = 0;

  function uint(byteCount: number): number {
    let value = 0;
    for (let i = 0; i < byteCount; i++) value += packet.charCodeAt(offset++) * 256 ** i;
    return value;
  }

  return {
    uint,
    sfloat: () => decimal(uint(2), 12, 4),
    float: () => decimal(uint(4), 24, 8),
    dateTime() {
      const [year, month, day] = [uint(2), uint(1), uint(1)];
      const time = Date.UTC(year, month - 1, day, uint(1), uint(1), uint(1));
      return year && month && day ? time : null;
    },
    skip: (byteCount) => void (offset += byteCount),
    overran: () => offset > packet.length,
  };
}
