import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../design/Button';
import { ConfirmDialog } from '../design/ConfirmDialog';
import { Field } from '../design/Field';
import { Page } from '../design/Page';
import { SwitchRow } from '../design/Row';
import { Section } from '../design/Section';
import { Text } from '../design/Text';
import type { ScreenProps } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactNode {
  const { feedback, diagnostics } = useApp();
  const attempt = useAttempt();
  const accessoryServices = route.params?.accessoryServices;
  const [message, setMessage] = useState('');
  const [handedOver, setHandedOver] = useState('');
  const [tried, setTried] = useState(false);
  const [log, setLog] = useState<string>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isBlank = message.trim() === '';
  usePreventRemove(!isBlank && message !== handedOver, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });

  // The message stays afterwards, since the system does not say whether it was really sent.
  function send(): void {
    setTried(true);
    if (!isBlank)
      attempt(
        feedback.send({ message, log, accessoryServices }).then(() => setHandedOver(message)),
      );
  }

  return (
    <Page
      title="Feedback"
      footer={<Button kind="filled" icon="email-outline" label="Send" onPress={send} />}
    >
      <Text tone="muted">
        {accessoryServices
          ? 'Tell us the make and model of the accessory that was not recognised.'
          : 'Report a problem or an accessory that is not recognised, or make a suggestion.'}
      </Text>
      <Field
        label="Message"
        multiline
        numberOfLines={6}
        style={{ minHeight: 144 }}
        value={message}
        onChangeText={setMessage}
        error={tried && isBlank ? 'Write a message first.' : null}
      />
      {accessoryServices && (
        <Section title="Services that the accessory advertises">
          <Text variant="fine" selectable>
            {accessoryServices.join('\n') || 'None'}
          </Text>
        </Section>
      )}
      <SwitchRow
        title="Add device logs"
        detail="Recent events and errors, with no position, reading or name. You can read them below."
        checked={log !== undefined}
        onChange={(added) => setLog(added ? diagnostics.logText() : undefined)}
      />
      {log !== undefined && (
        <Text variant="fine" tone="muted" selectable>
          {log || 'Nothing has been logged since the app started.'}
        </Text>
      )}
      {leaving && (
        <ConfirmDialog
          title="Discard your message?"
          detail="It has not been sent."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          destructive
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
