import type { ReactNode } from 'react';
import { useLive } from '../../src/screens/state/use-live';
import type { Simulation } from '../../test/stand-ins/simulation';
import { Switch } from './inputs';

const FLAT = { level: 0.1, charging: false };
const CHARGED = { level: 0.8, charging: false };

export function PhoneControls({
  simulation: { gps, disk, handset, mailer },
}: {
  simulation: Simulation;
}): ReactNode {
  const { awake, warningShown, vibrations, settingsPage } = useLive(handset.signs);
  const letter = useLive(mailer.opened).at(-1);
  const signs = [
    awake ? 'The screen is kept awake.' : 'The screen may sleep.',
    vibrations > 0 && `Vibrations: ${vibrations}.`,
    warningShown && 'Notification: recording may pause.',
    settingsPage && `System settings opened: ${settingsPage}.`,
    letter && `\nMail to ${letter.address}:\n${letter.body}`,
  ];
  return (
    <fieldset>
      <legend>Phone</legend>
      <Switch label="Location denied" live={gps.access} on="denied" off="granted" />
      <Switch label="Approximate only" live={gps.access} on="approximate" off="granted" />
      <Switch label="Location services off" live={gps.access} on="services-off" off="granted" />
      <Switch label="No GPS signal" live={gps.signal} on={false} off={true} />
      <Switch label="Disk nearly full" live={disk.space} on="low" off="roomy" />
      <Switch label="Disk full" live={disk.space} on="full" off="roomy" />
      <Switch label="Battery low" live={handset.charge} on={FLAT} off={CHARGED} />
      <Switch label="In the background" live={handset.inFront} on={false} off={true} />
      <output>{signs.filter(Boolean).join(' ')}</output>
      <p>Reload the page to kill the app.</p>
    </fieldset>
  );
}
