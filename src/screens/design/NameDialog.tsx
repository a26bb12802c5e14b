import { useState, type ReactNode } from 'react';
import { explain } from '../wording/failures';
import { Button } from './Button';
import { Field } from './Field';
import { Panel } from './Panel';

const LONGEST_NAME = 500;

interface Props {
  title: string;
  name: string;
  placeholder?: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** What was typed survives a stray tap outside and a save that fails. */
export function NameDialog({ title, name, placeholder, onSave, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState(name);
  const [error, setError] = useState<string | null>(null);
  const unchanged = typed === name;

  function save(): void {
    if (unchanged) onClose();
    else onSave(typed).then(onClose, (failure) => setError(explain(failure)));
  }

  const buttons = (
    <>
      <Button kind="plain" label="Cancel" onPress={onClose} />
      <Button kind="filled" label="Save" onPress={save} />
    </>
  );
  return (
    <Panel title={title} place="top" onDismiss={unchanged ? onClose : undefined} buttons={buttons}>
      <Field
        label="Name"
        // A value from outside the portal would arrive a render late, and make the caret jump.
        defaultValue={name}
        placeholder={placeholder}
        error={error}
        maxLength={LONGEST_NAME}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Panel>
  );
}
