import type { UnitSystem } from './settings';

export interface Unit {
  symbol: string;
  /** As a screen reader should say it. */
  name: string;
  /** From metres, metres a second or °C. */
  convert: (value: number) => number;
}

interface Units {
  distance: Unit;
  speed: Unit;
  height: Unit;
  temperature: Unit;
}

/** The length of a kilometre, a mile and a nautical mile. */
export const DISTANCE_UNIT_M: Record<UnitSystem, number> = {
  metric: 1000,
  imperial: 1609.344,
  nautical: 1852,
};

const unit = (symbol: string, name: string, size: number): Unit => ({
  symbol,
  name,
  convert: (value) => value / size,
});

const FEET = unit('ft', 'feet', 0.3048);
const CELSIUS = unit('°C', 'degrees Celsius', 1);

export const UNITS: Record<UnitSystem, Units> = {
  metric: {
    distance: unit('km', 'kilometres', DISTANCE_UNIT_M.metric),
    speed: unit('km/h', 'kilometres an hour', DISTANCE_UNIT_M.metric / 3600),
    height: unit('m', 'metres', 1),
    temperature: CELSIUS,
  },
  imperial: {
    distance: unit('mi', 'miles', DISTANCE_UNIT_M.imperial),
    speed: unit('mph', 'miles an hour', DISTANCE_UNIT_M.imperial / 3600),
    height: FEET,
    temperature: {
      symbol: '°F',
      name: 'degrees Fahrenheit',
      convert: (celsius) => celsius * 1.8 + 32,
    },
  },
  nautical: {
    distance: unit('NM', 'nautical miles', DISTANCE_UNIT_M.nautical),
    speed: unit('kn', 'knots', DISTANCE_UNIT_M.nautical / 3600),
    height: FEET,
    temperature: CELSIUS,
  },
};
