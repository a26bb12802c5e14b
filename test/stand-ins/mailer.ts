import type { Letter, Mailer } from '../../src/diagnostics/feedback';
import { createLive, type Live } from '../../src/time/live';

/** The address is null for a letter that went to the share sheet. */
type Opened = Letter & { address: string | null };

interface MemoryMailer extends Mailer {
  hasMailApp: boolean;
  opened: Live<Opened[]>;
}

/** Sends nothing, and keeps what the mail composer or the share sheet would have shown. */
export function memoryMailer(): MemoryMailer {
  const opened = createLive<Opened[]>([]);
  const open = (address: string | null, letter: Letter): Promise<void> =>
    Promise.resolve(opened.set([...opened.get(), { address, ...letter }]));
  const mailer: MemoryMailer = {
    hasMailApp: true,
    opened,
    canCompose: () => Promise.resolve(mailer.hasMailApp),
    compose: open,
    share: (letter) => open(null, letter),
  };
  return mailer;
}
