import type { Report } from '../time/report';
import { failingAs, writing } from './export-failure';
import type { Files } from './files';

const WORK_FOLDER = 'staging';
/** Enough to make the cost of a native call small, and little enough to keep memory flat. */
const CHARACTERS_PER_WRITE = 64 * 1024;

export type TextStream = AsyncIterable<string> | Iterable<string>;

/** Adds to the file being written. */
export type Append = (text: TextStream) => Promise<void>;
type Compose = (append: Append) => Promise<void>;

/** A finished file that is not kept. It stays until the next launch, as another app may read it late. */
export interface Parcel {
  share: () => Promise<void>;
}

/** A folder to work in. Names are plain ASCII without spaces, and may lead through subfolders. */
export interface Stage {
  /** Writes UTF-8 and gives the file's path. A failure of `text` itself passes through unchanged. */
  write: (name: string, text: TextStream) => Promise<string>;
  /** The same, for a file that is written in several goes. */
  compose: (name: string, compose: Compose) => Promise<string>;
  /** Packs staged files, removes them, and gives the archive's path. */
  zip: (name: string, paths: string[]) => Promise<string>;
  /** Moves a finished file out in one step, under any name, and gives its new path. */
  keep: (path: string, folder: string, name: string) => Promise<string>;
}

/** The one way a file is made: out of sight, so that nobody ever meets half of one. */
export interface Staging {
  /** However `work` ends, what it left on its stage is removed. */
  using: <T>(work: (stage: Stage) => Promise<T>) => Promise<T>;
  /** Readies the file whose path `make` gives for the share sheet, as `name`. */
  parcel: (
    name: string,
    mimeType: string,
    make: (stage: Stage) => Promise<string>,
  ) => Promise<Parcel>;
  /** Removes what earlier launches left. Call it at launch, before any work. */
  sweep: () => Promise<void>;
}

interface Surroundings {
  files: Files;
  newId: () => string;
  report: Report;
}

async function writeText(files: Files, path: string, compose: Compose): Promise<string> {
  const encoder = new TextEncoder();
  const sink = await writing(files.create(path));
  let waiting = '';
  async function flush(): Promise<void> {
    const bytes = encoder.encode(waiting);
    waiting = '';
    await writing(sink.write(bytes));
  }

  try {
    await compose(async (text) => {
      for await (const piece of text) {
        waiting += piece;
        if (waiting.length >= CHARACTERS_PER_WRITE) await flush();
      }
    });
    if (waiting) await flush();
  } finally {
    await writing(sink.close());
  }
  return path;
}

function stageIn(files: Files, stageFolder: string): Stage {
  return {
    write: (name, text) => writeText(files, `${stageFolder}/${name}`, (append) => append(text)),
    compose: (name, compose) => writeText(files, `${stageFolder}/${name}`, compose),
    async zip(name, paths) {
      const target = `${stageFolder}/${name}`;
      await writing(files.zip(paths, target));
      for (const path of paths) await writing(files.remove(path));
      return target;
    },
    async keep(path, folder, name) {
      const target = `${folder}/${name}`;
      await writing(files.move(path, target));
      return target;
    },
  };
}

export function createStaging({ files, newId, report }: Surroundings): Staging {
  const using: Staging['using'] = async (work) => {
    const folder = `${WORK_FOLDER}/${newId()}`;
    try {
      return await work(stageIn(files, folder));
    } finally {
      await files.remove(folder).catch(report);
    }
  };

  return {
    using,
    async parcel(name, mimeType, make) {
      const path = await using(async (stage) =>
        stage.keep(await make(stage), `${WORK_FOLDER}/shared-${newId()}`, name),
      );
      return { share: () => failingAs('not-shared', files.share(path, mimeType)) };
    },
    async sweep() {
      for (const name of await files.list(WORK_FOLDER)) {
        await files.remove(`${WORK_FOLDER}/${name}`);
      }
    },
  };
}
