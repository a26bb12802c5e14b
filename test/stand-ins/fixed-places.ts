import { haversineM } from '../../src/journey/geodesy';
import type { Gazetteer } from '../../src/places/gazetteer';

const PLACES = [
  { name: 'Portville, Freedonia', lat: 48, lon: 11 },
  { name: 'Highmoor, Freedonia', lat: 48.135, lon: 11 },
];

export const fixedPlaces: Gazetteer = {
  placesIn: () => Promise.resolve(PLACES),
  nameFor: (lat, lon) =>
    Promise.resolve(PLACES.find((place) => haversineM(place, { lat, lon }) < 5000)?.name ?? null),
};
