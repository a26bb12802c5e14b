import { decodePacket } from '../../../src/sensors/health/profile';

export const fromHex = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('latin1');
export const toHex = (bytes) => Buffer.from(bytes, 'latin1').toString('hex');

/** Cuts into packets of these sizes, over and over. */
function cut(bytes, sizes = [20]) {
  const packets = [];
  for (let at = 0; at < bytes.length; at += packets.at(-1).length) {
    packets.push(bytes.slice(at, at + sizes[packets.length % sizes.length]));
  }
  return packets;
}

export function listenTo(protocol) {
  const heard = { fixes: [], values: [], cuff: [], battery: [], dropped: 0 };
  const decoder = protocol.createDecoder({
    fix: (fix) => heard.fixes.push(fix),
    value: (value) => heard.values.push(Object.values(value)),
    cuff: (status) => heard.cuff.push(status),
    battery: (percent) => heard.battery.push(percent),
    dropped: () => heard.dropped++,
  });
  return { heard, ...decoder };
}

export function decodeStream(protocol, bytes, sizes?) {
  const { heard, push, flush } = listenTo(protocol);
  cut(bytes, sizes).forEach((packet) => push(packet));
  flush?.();
  return heard;
}

/** A standard packet's three values, or why it has none. */
export function valuesIn(profile, hex) {
  const record = decodePacket(profile, fromHex(hex));
  if (record === null || record === 'malformed') return record;
  return [record.value.value1, record.value.value2, record.value.value3];
}
