import { nmea } from '../gps/nmea';
import { berryBci } from '../health/berry-bci';
import { berryMonitor } from '../health/berry-monitor';
import { berryOximeter } from '../health/berry-oximeter';
import { bloodPressure } from '../health/blood-pressure';
import { heartRate } from '../health/heart-rate';
import type { Profile } from '../health/profile';
import { continuousOximetry, spotOximetry } from '../health/pulse-oximeter';
import { finalTemperature, intermediateTemperature } from '../health/thermometer';
import type { SerialProtocol } from './protocol';
import { standardUuid, type Uuid } from './radio';

export const PROFILES: Profile[] = [
  heartRate,
  bloodPressure,
  finalTemperature,
  intermediateTemperature,
  continuousOximetry,
  spotOximetry,
];

/** Tried in this order. BCI has no checksum and the others can imitate it, so it stays last. */
export const SERIAL_PROTOCOLS: SerialProtocol[] = [nmea, berryMonitor, berryOximeter, berryBci];

interface SerialService {
  service: Uuid;
  /** The stream comes from the first of these that notifies. */
  streams: Uuid[];
  commands?: Uuid;
}

const nordicUart = (part: number): Uuid => `6e40000${part}-b5a3-f393-e0a9-e50e24dcca9e`;

/** Only the first that a device offers is used. */
export const SERIAL_SERVICES: SerialService[] = [
  // RaceBox, whose Nordic UART carries binary data.
  { service: standardUuid('1101'), streams: [standardUuid('1103')] },
  // Nordic UART. The micro:bit swaps its two directions.
  { service: nordicUart(1), streams: [nordicUart(3), nordicUart(2)] },
  // HM-10 and HM-BT4502.
  { service: standardUuid('ffe0'), streams: [standardUuid('ffe1'), standardUuid('ffe4')] },
  // Microchip UART, which Berry uses.
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    streams: ['49535343-1e4d-4bd9-ba61-23c647249616'],
    commands: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  // u-blox Serial Port Service.
  {
    service: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    streams: ['2456e1b9-26e2-8f83-e744-f34f01e9d703'],
  },
];

interface NamedModel {
  name: RegExp;
  /** `$1` stands for the name's first group. */
  model: string;
  kinds: SerialProtocol['kinds'];
}

/** What an advertised name tells before connecting. */
export const NAMED_MODELS: NamedModel[] = [
  {
    name: /^(Surveyor|Express Plus|Express|Facet L-Band|Facet) (?:Rover|Base)-[0-9A-F]{4}$/,
    model: 'SparkFun RTK $1',
    kinds: ['gps'],
  },
  { name: /^RaceBox (Mini S|Mini|Micro) \d{10}$/, model: 'RaceBox $1', kinds: ['gps'] },
  // Berry's oximeters and monitors share one name.
  { name: /^BerryMed.*/, model: 'Berry health sensor', kinds: [] },
];
