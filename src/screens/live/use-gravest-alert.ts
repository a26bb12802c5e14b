import { useEffect, useState } from 'react';
import { WORST_ACCURACY_M } from '../../journey/sieve';
import type { Urgency } from '../design/Notice';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';

interface LiveAlert {
  urgency: Urgency;
  title: string;
  detail: string;
}

const CUFF_ENDINGS = {
  stopped: '',
  'over-pressure': 'Over-pressure: take it off',
  failures: 'Three readings failed',
  'link-lost': 'Link lost: take it off if tight',
};

/** The words, until they have stood for a minute. An alert that never ends would hide the rest. */
function useForAMinute(words: string): string {
  const { clock } = useApp();
  const [stale, setStale] = useState(false);
  useEffect(() => {
    const cancel = clock.after(60_000, () => setStale(true));
    return () => {
      cancel();
      setStale(false);
    };
  }, [clock, words]);
  return stale ? '' : words;
}

/** Live has room for one alert, so they are listed with the gravest first. */
export function useGravestAlert(): LiveAlert | undefined {
  const { recorder, supplies, cuffLoop } = useApp();
  const format = useFormat();
  const { cannotSave, fallback, frontOnly, missingS } = useLive(recorder.alerts);
  const { lowDisk, lowBattery } = useLive(supplies);
  const { endedBy, reminding } = useLive(cuffLoop.state);
  const signal = useLive(recorder.figures, (figures) => figures.signal);
  const weak = useLive(recorder.figures, ({ accuracyM }) => (accuracyM ?? 0) > WORST_ACCURACY_M);
  const cuffEnding = useForAMinute(CUFF_ENDINGS[endedBy ?? 'stopped']);

  const alerts: [applies: boolean, urgency: Urgency, title: string, detail: string][] = [
    [cannotSave, 'warning', 'Not saving', 'Free some space; keep the app open'],
    [cuffEnding !== '', 'warning', 'Cuff stopped', cuffEnding],
    [
      missingS > 0,
      'caution',
      `${format.roughDuration(missingS)} missing`,
      'No fixes came in the background',
    ],
    [signal === 'lost', 'caution', 'No GPS signal', 'The track goes on when it returns'],
    [reminding, 'caution', 'Rest your arm', 'Stop the cuff for a while'],
    [lowBattery, 'caution', 'Battery low', 'Plug in a charger'],
    [lowDisk, 'caution', 'Storage low', 'Less than 50 MB is free'],
    [signal === 'waiting', 'ink', 'Waiting for GPS', 'It needs a clear view of the sky'],
    [weak, 'ink', 'Weak GPS', 'Too rough to count as distance'],
    [frontOnly, 'caution', 'Keep the app open', 'It cannot record in the background'],
    [fallback, 'caution', 'Phone GPS', 'No fix from the receiver'],
  ];
  return alerts
    .filter(([applies]) => applies)
    .map(([, urgency, title, detail]) => ({ urgency, title, detail }))[0];
}
