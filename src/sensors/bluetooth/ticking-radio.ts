import type { Clock } from '../../time/clock';
import type { Report } from '../../time/report';
import type { Characteristic, Radio } from './radio';

/**
 * The same radio, but each of its events also runs what is due, since timers may be frozen, and a
 * listener's failure is reported instead of being thrown at the system.
 */
export function tickingRadio(radio: Radio, clock: Clock, report: Report): Radio {
  function ticking<T = void>(listener?: (event: T) => void): (event: T) => void {
    return (event) => {
      try {
        listener?.(event);
        clock.tick();
      } catch (error) {
        report(error);
      }
    };
  }

  const wrap = (plain: Characteristic): Characteristic => ({
    ...plain,
    subscribe: (onPacket, onFailed) => plain.subscribe(ticking(onPacket), ticking(onFailed)),
    read: (onPacket) => plain.read(ticking(onPacket)),
  });

  return {
    watch: (onState) => radio.watch(ticking(onState)),
    scan: (onFound, onFailed) => radio.scan(ticking(onFound), ticking(onFailed)),
    connect: (id, { onOpen, onLost }) =>
      radio.connect(id, {
        onOpen: ticking((offered) => onOpen(offered.map(wrap))),
        onLost: ticking<void>(onLost),
      }),
  };
}
