import { JSONParser, TokenType } from '@streamparser/json';
import { parse } from 'valibot';
import type { Marker } from '../../journey/journey';
import { JSON_VERSION } from '../journey-record';
import type { Finding, FormatParser } from './finding';
import { labelOf, pointOf, readingOf } from './json-parts';
import { LIMITS } from './limits';
import { FileProblem } from './problem';
import { markerSchema } from '../schemas';

const ELEMENT_END = '},\n';

/** The libraries' own errors are dropped, as they quote the file. */
function orMalformed<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    throw error instanceof FileProblem ? error : new FileProblem('malformed');
  }
}

/** Null unless the text is whole elements of one array. */
function elementsIn(text: string): unknown[] | null {
  try {
    return JSON.parse(`[${text}]`) as unknown[];
  } catch {
    return null;
  }
}

/** Our own JSON, with its keys in any order and any white space. */
export function createJsonParser(): FormatParser {
  const paths = ['$.version', '$.journey', '$.points.*', '$.readings.*', '$.markers.*'];
  const parser = new JSONParser({ paths, keepStack: false });
  const found: Finding[] = [];
  const markers: Marker[] = [];
  let journey: unknown;
  /** Set inside the points and the readings. */
  let sampleOf: typeof readingOf | null = null;
  let depth = 0;
  let charsSinceValue = 0;

  function addSample(value: unknown): void {
    const sample = sampleOf?.(Object(value) as Record<string, unknown>);
    if (sample) found.push(sample);
  }

  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > LIMITS.depth) throw new FileProblem('too-deep');
    if (depth < 2) sampleOf = null;
  };
  parser.onValue = ({ value, key, stack }) => {
    charsSinceValue = 0;
    const part = stack[1]?.key ?? key;
    if (part === 'journey') journey = value;
    else if (part === 'version') {
      if (Number(value) > JSON_VERSION) throw new FileProblem('newer-version');
    } else if (part === 'markers') {
      const count = markers.push(parse(markerSchema, value));
      if (count > LIMITS.waypoints) throw new FileProblem('too-many-waypoints');
    } else {
      sampleOf = part === 'points' ? pointOf : readingOf;
      addSample(value);
    }
  };

  /** We write a sample a line. The engine's own parser reads a run of those many times quicker. */
  function parseBlock(block: string): void {
    const from = block.indexOf(ELEMENT_END) + ELEMENT_END.length;
    const to = block.lastIndexOf(ELEMENT_END);
    if (to < from) return parser.write(block);
    parser.write(block.slice(0, from));
    const run = depth === 2 && sampleOf ? elementsIn(block.slice(from, to + 1)) : null;
    run?.forEach(addSample);
    parser.write(block.slice(run ? to + ELEMENT_END.length : from));
  }

  return {
    write(block) {
      charsSinceValue += block.length;
      if (charsSinceValue > LIMITS.valueChars) throw new FileProblem('value-too-long');
      orMalformed(() => parseBlock(block));
      return found.splice(0);
    },
    end() {
      if (!parser.isEnded) throw new FileProblem('cut');
      return [{ is: 'track-end', label: orMalformed(() => labelOf(journey, markers)) }];
    },
  };
}
