import type * as ExpoMailComposer from 'expo-mail-composer';
import type * as ReactNative from 'react-native';
import type { Mailer } from '../diagnostics/feedback';

export function phoneMailer(
  MailComposer: Pick<typeof ExpoMailComposer, 'composeAsync' | 'isAvailableAsync'>,
  Share: typeof ReactNative.Share,
): Mailer {
  return {
    canCompose: () => MailComposer.isAvailableAsync(),
    async compose(address, { subject, body }) {
      await MailComposer.composeAsync({ recipients: [address], subject, body });
    },
    async share({ subject, body }) {
      // Android takes the subject from the title, iOS from the options.
      await Share.share({ title: subject, message: body }, { subject });
    },
  };
}
