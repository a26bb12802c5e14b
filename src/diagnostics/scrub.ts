/** An error retold in fixed words and places in the code. None of its own text is kept. */
export interface ScrubbedError {
  summary: string;
  stack: string;
}

const KINDS = ['TypeError', 'RangeError', 'SyntaxError', 'ReferenceError', 'BleError', 'Refusal'];

const CAUSES = Object.entries({
  'disk full': /disk is full|no space left|enough space|ENOSPC/i,
  'database damaged': /malformed|not a database/i,
  'database busy': /database (table )?is locked/i,
  'database constraint': /constraint failed/i,
  'storage failure': /disk I\/O|unable to open database/i,
  'file missing': /no such file|does not exist|ENOENT/i,
  'not permitted': /permission|not authori[sz]ed|unauthori[sz]ed/i,
  'foreground service': /foreground service/i,
  'timed out': /timed out|timeout/i,
});

/** A frame in the app's bundle. A source map turns its position back into a function's name. */
const FRAME = /^ +at .*\b(index\.android\.bundle|main\.jsbundle):(\d+):(\d+)\)?$/;
const MOST_FRAMES = 20;

function framesOf(stack: string): string[] {
  return stack.split('\n').flatMap((line) => {
    const place = FRAME.exec(line)?.slice(1).join(':');
    return place ? [`    at anonymous (address at ${place})`] : [];
  });
}

function textOf(error: unknown, field: keyof Error): string {
  try {
    const value = (error as Error)[field];
    return typeof value === 'string' ? value : '';
  } catch {
    // Anything can be thrown: null too, or an object whose getters throw.
    return '';
  }
}

/** Libraries put file names, device addresses and values into their errors. It never throws. */
export function scrub(error: unknown): ScrubbedError {
  const message = textOf(error, 'message');
  const stack = textOf(error, 'stack');
  const name = textOf(error, 'name');
  const kind = KINDS.find((each) => name === each || stack.startsWith(`${each}:`)) ?? 'Error';
  const cause = CAUSES.find(([, pattern]) => pattern.test(message))?.[0];
  // A stack starts with the message, whose lines could pass for frames.
  const frames = framesOf(stack.replace(message, '')).slice(0, MOST_FRAMES);
  return { summary: cause ? `${kind}: ${cause}` : kind, stack: frames.join('\n') };
}
