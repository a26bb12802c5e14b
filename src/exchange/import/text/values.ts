const ISO_TIME =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d?):(\d\d):(\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** Null for text that is no number. The decimal mark may be a comma. */
export function numberOf(text: string | undefined): number | null {
  if (!text) return null;
  const plain = +text;
  if (plain) return plain;
  if (plain === 0) return text.trim() === '' ? null : 0;
  // Of two different marks, the first groups thousands.
  const value = +text
    .replace(/[\s'’]|,(?=.*\.)|\.(?=.*,)/g, '')
    .replace(',', '.')
    .replace('−', '-');
  return Number.isNaN(value) ? null : value;
}

function offsetMinOf(match: RegExpExecArray): number {
  const [sign, hours = 0, minutes = 0] = match.slice(8);
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** An ISO 8601 time in epoch ms, or NaN. One with no zone is UTC, as GPX and our CSV define it. */
export function timeOf(text: string): number {
  if (text[10] === 'T' && text[text.length - 1] === 'Z') {
    const t = Date.parse(text);
    if (t) return t;
  }
  const match = ISO_TIME.exec(text.trim());
  if (!match) return NaN;
  const [, year, month, day, hour = '', minute, second, fraction = ''] = match;
  const clock = `${hour.padStart(2, '0')}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  return Date.parse(`${year}-${month}-${day}T${clock}Z`) - offsetMinOf(match) * 60_000;
}

/** Null for a time in UTC, however spelled: programs write that wherever they are. */
export function utcOffsetMinOf(text: string): number | null {
  const match = ISO_TIME.exec(text.trim());
  return (match && offsetMinOf(match)) || null;
}

const GPS_EPOCH = Date.UTC(1980, 0, 6);

/** Devices with no clock stamp their points with 1970, or with the year 1 or 9999. */
export function isRealTime(t: number): boolean {
  return t > GPS_EPOCH && t < 1e13;
}
