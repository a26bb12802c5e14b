export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 has no way to write these, not even escaped. */
const FORBIDDEN = /[^\t\n\r -\ufffd]/g;
const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };

/** The only element of GPX and KML that holds a user's text. */
export function nameElement(name: string | null): string {
  if (name === null) return '';
  const text = name.replace(FORBIDDEN, '').replace(/[&<>\r]/g, (character) => ESCAPES[character]!);
  return `<name>${text}</name>`;
}
