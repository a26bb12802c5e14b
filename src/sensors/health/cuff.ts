import type { Live } from '../../time/live';

export type CuffPhase =
  'initialising' | 'ready' | 'measuring' | 'finished' | 'stopped' | 'over-pressure' | 'failed';

export interface CuffStatus {
  phase: CuffPhase;
  pressureMmHg: number;
}

/** A cuff that the phone can inflate, for as long as one connection lasts. */
export interface Cuff {
  /** The user pressed Connect, as opposed to the cuff rejoining by itself. */
  connectedByUser: boolean;
  /** Changes with every report, also one that says the same again. */
  status: Live<CuffStatus | null>;
  start: () => void;
  /** Also calls off a start that is still being sent. */
  stop: () => void;
}
