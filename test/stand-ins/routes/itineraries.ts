import type { Position } from '../../../src/journey/geodesy';
import type { Mode } from '../../../src/journey/journey';

export interface Waypoint extends Position {
  altM: number;
}

const at = (lat: number, lon: number, altM: number): Waypoint => ({ lat, lon, altM });

/** The towns, lakes and airfields are real. The ways between them are not. */
export const ITINERARIES: Record<Mode, Waypoint[][]> = {
  car: [
    // Weilheim to Garmisch-Partenkirchen
    [at(47.84, 11.142, 563), at(47.681, 11.201, 688), at(47.492, 11.095, 708)],
    // Siena to Florence
    [at(43.319, 11.331, 322), at(43.469, 11.287, 578), at(43.779, 11.246, 60)],
    // Bath to Cheltenham
    [at(51.381, -2.359, 40), at(51.719, -1.968, 115), at(51.9, -2.078, 65)],
  ],
  motorbike: [
    // Baden-Baden to Freudenstadt
    [at(48.761, 8.24, 181), at(48.56, 8.222, 915), at(48.464, 8.412, 732)],
    // Cortina d'Ampezzo to Corvara
    [at(46.54, 12.136, 1224), at(46.519, 12.009, 2105), at(46.55, 11.873, 1568)],
    // Arrowtown to Wānaka
    [at(-44.938, 168.833, 410), at(-44.992, 168.938, 1076), at(-44.703, 169.135, 300)],
  ],
  boat: [
    // Friedrichshafen to Romanshorn, over Lake Constance
    [at(47.647, 9.481, 395), at(47.603, 9.448, 395), at(47.566, 9.388, 395)],
    // Lausanne to Évian, over Lake Geneva
    [at(46.502, 6.626, 372), at(46.455, 6.63, 372), at(46.406, 6.592, 372)],
  ],
  plane: [
    // Augsburg to Landshut
    [
      at(48.425, 10.932, 462),
      at(48.439, 10.995, 740),
      at(48.51, 11.0, 1200),
      at(48.54, 11.13, 1500),
      at(48.67, 11.45, 1600),
      at(48.6, 11.8, 1400),
      at(48.48, 11.92, 850),
      at(48.512, 12.033, 400),
    ],
    // Petaluma to Davis
    [
      at(38.258, -122.605, 27),
      at(38.284, -122.648, 300),
      at(38.35, -122.61, 800),
      at(38.35, -122.48, 1300),
      at(38.52, -122.2, 1400),
      at(38.43, -121.8, 600),
      at(38.531, -121.786, 21),
    ],
  ],
  foot: [
    // Riquewihr to Bergheim
    [at(48.166, 7.297, 300), at(48.195, 7.319, 250), at(48.205, 7.362, 210)],
    // Ambleside to Windermere
    [at(54.433, -2.962, 55), at(54.417, -2.914, 190), at(54.38, -2.907, 120)],
    // Fiesole to Florence
    [at(43.806, 11.293, 295), at(43.783, 11.3, 90), at(43.773, 11.256, 55)],
  ],
  bicycle: [
    // Beaune to Nolay
    [at(47.024, 4.839, 220), at(46.913, 4.697, 235), at(46.952, 4.634, 320)],
    // Girona to Banyoles
    [at(41.983, 2.825, 75), at(42.035, 2.74, 230), at(42.118, 2.767, 172)],
    // Boulder to Lyons
    [at(40.015, -105.271, 1624), at(40.189, -105.181, 1555), at(40.225, -105.271, 1637)],
  ],
};
