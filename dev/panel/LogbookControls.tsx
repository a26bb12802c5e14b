import { useState, type ReactNode } from 'react';
import type { App } from '../../src/app';
import { explain } from '../../src/screens/wording/failures';
import type { Progress } from '../../src/time/progress';
import { addLongJourney, addMadeUpJourneys } from '../../test/stand-ins/made-up-logbook';

type Filler = (app: App, progress: Progress) => Promise<void>;

const journeys =
  (count: number): Filler =>
  ({ logbook, clock }, progress) =>
    addMadeUpJourneys(logbook.drafts, count, clock.now(), progress);

const FILLERS: Record<string, Filler> = {
  '50 journeys': journeys(50),
  '5,000 journeys': journeys(5000),
  'a journey of 360,000 points': ({ logbook, clock }, progress) =>
    addLongJourney(logbook.drafts, clock.now(), progress),
};

export function LogbookControls({ launching }: { launching: Promise<App> }): ReactNode {
  const [fraction, setFraction] = useState<number | null>(null);
  const [outcome, setOutcome] = useState('Fills the logbook with made-up journeys.');

  async function add(what: string, fill: Filler): Promise<void> {
    setFraction(0);
    setOutcome(await fill(await launching, setFraction).then(() => `Added ${what}.`, explain));
    setFraction(null);
  }

  return (
    <fieldset disabled={fraction !== null}>
      <legend>Logbook</legend>
      {Object.entries(FILLERS).map(([what, fill]) => (
        <button key={what} type="button" onClick={() => void add(what, fill)}>
          Add {what}
        </button>
      ))}
      <output>
        {fraction === null ? outcome : <progress aria-label="Adding journeys" value={fraction} />}
      </output>
    </fieldset>
  );
}
