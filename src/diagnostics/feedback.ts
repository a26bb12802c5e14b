export interface Letter {
  subject: string;
  body: string;
}

/** The system's ways to send text. Neither says reliably whether the user went on to send it. */
export interface Mailer {
  /** Whether there is a mail app with an account. */
  canCompose: () => Promise<boolean>;
  compose: (address: string, letter: Letter) => Promise<void>;
  share: (letter: Letter) => Promise<void>;
}

interface FeedbackForm {
  message: string;
  /** The log as the user was shown it, if they chose to add it. */
  log?: string;
  /** The service UUIDs that an unrecognised accessory advertises; never its name or address. */
  accessoryServices?: readonly string[];
}

export interface Feedback {
  /** Tells which of the two was opened, and rejects when neither could be. */
  send: (form: FeedbackForm) => Promise<'mail' | 'share'>;
}

interface Parts {
  mailer: Mailer;
  address: string | undefined;
  /** The app's version and the system's, such as "1.0.0, ios 18.2". */
  build: string;
}

const SUBJECT = 'Trip Recording feedback';

function bodyOf({ message, log, accessoryServices }: FeedbackForm, build: string): string {
  const sections = [message.trim(), `Trip Recording ${build}`];
  if (accessoryServices) {
    const services = accessoryServices.join('\n') || 'none';
    sections.push(`Services that the accessory advertises:\n${services}`);
  }
  if (log) sections.push(`Log:\n${log}`);
  return sections.join('\n\n');
}

export function createFeedback({ mailer, address, build }: Parts): Feedback {
  async function mail(letter: Letter): Promise<boolean> {
    if (!address || !(await mailer.canCompose())) return false;
    await mailer.compose(address, letter);
    return true;
  }

  return {
    async send(form) {
      const body = bodyOf(form, build);
      if (await mail({ subject: SUBJECT, body }).catch(() => false)) return 'mail';
      // The share sheet has no field for a recipient.
      await mailer.share({ subject: SUBJECT, body: address ? `To: ${address}\n\n${body}` : body });
      return 'share';
    },
  };
}
