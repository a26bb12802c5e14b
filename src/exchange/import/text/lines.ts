import { LIMITS } from '../limits';
import { FileProblem } from '../problem';

interface LineSplitter {
  /** Gives the lines that this block completed. A CR LF may leave an empty one between them. */
  write: (block: string) => string[];
  /** What follows the last line end. */
  rest: () => string;
}

export function createLineSplitter(): LineSplitter {
  let rest = '';
  return {
    write(block) {
      const lines = (block.includes('\r') ? block.replace(/\r\n?/g, '\n') : block).split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop()!;
      if (rest.length > LIMITS.valueChars) throw new FileProblem('value-too-long');
      return lines;
    },
    rest: () => rest,
  };
}
