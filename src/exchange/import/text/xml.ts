import { decode, Parser } from 'saxen';
import type { Finding, FormatParser } from '../finding';
import { LIMITS } from '../limits';
import { FileProblem } from '../problem';

export type Attributes = () => Record<string, string>;

/** Names come in lower case and without a prefix, since real files get namespaces wrong. */
interface XmlListener {
  open: (name: string, attributes: Attributes) => void;
  /** `text` is the content of an element that has no children. */
  close: (name: string, text: string, parent: string | undefined) => void;
  /** Hands over what it has found since the last call. */
  take: () => Iterable<Finding>;
}

/** saxen would cut a reference to an emoji down to 16 bits. */
function unescaped(text: string): string {
  return decode(
    text.replace(/&#(x[1-9a-f][\da-f]{4}|[1-9]\d{4,5});/gi, (_, code: string) =>
      String.fromCodePoint(Number(`0${code}`)),
    ),
  );
}

/** No DTD is read, so no entity is expanded or fetched. */
export function createXmlParser({ open, close, take }: XmlListener): FormatParser {
  const parser = new Parser();
  const localNames = new Map<string, string>();
  const path: string[] = [];
  let depth = 0;
  let inLeaf = false;
  let text = '';
  let waiting = '';
  let charsSinceTag = 0;
  let ended = false;

  parser.on('openTag', (tag, attributes) => {
    let name = localNames.get(tag);
    if (name === undefined) {
      localNames.set(tag, (name = tag.slice(tag.indexOf(':') + 1).toLowerCase()));
    }
    if (depth === LIMITS.depth) throw new FileProblem('too-deep');
    path[++depth] = name;
    inLeaf = true;
    text = '';
    charsSinceTag = 0;
    open(name, attributes);
  });
  parser.on('text', (raw) => {
    if (inLeaf) text += raw.includes('&') ? unescaped(raw) : raw;
  });
  parser.on('cdata', (raw) => {
    if (inLeaf) text += raw;
  });
  parser.on('closeTag', () => {
    close(path[depth]!, text, path[--depth]);
    inLeaf = false;
    text = '';
  });
  parser.on('error', () => {
    throw new FileProblem(ended ? 'cut' : 'malformed');
  });

  function parseWaiting(): void {
    charsSinceTag += waiting.length;
    localNames.clear();
    parser.write(waiting);
    waiting = '';
  }

  return {
    write(block) {
      waiting += block;
      // saxen reads an unfinished value anew on each write. Doubling the writes keeps that linear.
      if (waiting.length >= Math.min(charsSinceTag, LIMITS.valueChars - charsSinceTag)) {
        parseWaiting();
      }
      if (charsSinceTag > LIMITS.valueChars) throw new FileProblem('value-too-long');
      return take();
    },
    end() {
      parseWaiting();
      ended = true;
      parser.end();
      return take();
    },
  };
}
