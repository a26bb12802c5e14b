import type { ReactNode } from 'react';
import { useLive } from '../../src/screens/state/use-live';
import type { WritableLive } from '../../src/time/live';

interface TickProps {
  label: string;
  type?: 'checkbox' | 'radio';
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Tick({ label, type = 'checkbox', checked, onChange }: TickProps): ReactNode {
  return (
    <label>
      <input type={type} checked={checked} onChange={({ target }) => onChange(target.checked)} />
      {label}
    </label>
  );
}

interface SwitchProps<T> {
  label: string;
  live: WritableLive<T>;
  on: NoInfer<T>;
  /** Without it, the switch is one of a set of radio buttons. */
  off?: NoInfer<T>;
}

export function Switch<T>({ label, live, on, off }: SwitchProps<T>): ReactNode {
  return (
    <Tick
      label={label}
      type={off === undefined ? 'radio' : 'checkbox'}
      checked={useLive(live) === on}
      onChange={(checked) => live.set(checked ? on : (off ?? on))}
    />
  );
}
