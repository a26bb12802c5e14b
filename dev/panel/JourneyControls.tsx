import { useState, useTransition, type ReactNode } from 'react';
import { useLive } from '../../src/screens/state/use-live';
import { readPlayback } from '../../test/stand-ins/playback';
import type { BrowserSimulation } from '../browser-simulation';
import { Switch } from './inputs';

const SPEEDS = [1, 10, 60];
const SKIPS_MS = { '10 s': 10_000, '1 min': 60_000, '10 min': 600_000 };

export function JourneyControls({ simulation }: { simulation: BrowserSimulation }): ReactNode {
  const { traveller, gps, speed, pass } = simulation;
  const playback = useLive(traveller.playback);
  const moving = useLive(traveller.moving);
  const watching = useLive(gps.watching);
  const [problem, setProblem] = useState<string>();
  const [skipping, skip] = useTransition();

  async function choose(file?: File): Promise<void> {
    setProblem(undefined);
    traveller.playback.set(null);
    try {
      if (file)
        traveller.playback.set(
          await readPlayback(file.name, new Uint8Array(await file.arrayBuffer())),
        );
    } catch (error) {
      setProblem((error as Error).message);
    }
  }

  function status(): string {
    if (watching) return moving ? 'Under way.' : 'The file has ended. Tap Stop.';
    if (!playback) return 'Start follows a made-up route for the mode.';
    return playback.log
      ? 'Start plays the log through the receiver: connect that in Devices first.'
      : 'Start plays the file.';
  }

  return (
    <form onReset={() => void choose()}>
      <fieldset disabled={skipping}>
        <legend>Journey</legend>
        <input
          type="file"
          accept=".gpx,.nmea"
          aria-label="GPX track or NMEA log to play"
          onChange={({ target }) => void choose(target.files?.[0])}
        />
        {playback ? (
          <button type="reset">Use the made-up route</button>
        ) : (
          <p>A GPX track or an NMEA log of your own.</p>
        )}
        <output>{problem ?? status()}</output>
        Time
        {SPEEDS.map((times) => (
          <Switch key={times} label={`${times}×`} live={speed} on={times} />
        ))}
        <p />
        {Object.entries(SKIPS_MS).map(([label, ms]) => (
          <button key={label} type="button" onClick={() => skip(() => pass(ms))}>
            Skip {label}
          </button>
        ))}
      </fieldset>
    </form>
  );
}
