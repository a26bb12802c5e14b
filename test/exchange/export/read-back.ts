import Papa from 'papaparse';

export const csvRows = (text: string) =>
  Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;

/** What stands inside each element of that name. */
export const contentsOf = (xml: string, element: string) =>
  [...xml.matchAll(new RegExp(`<${element}(?: [^>]*)?>(.*?)</${element}>`, 'gs'))].map(
    (match) => match[1]!,
  );

export const kmlCoordinates = (kml: string) =>
  contentsOf(kml, 'coordinates').map((list) =>
    list.split('\n').map((tuple) => tuple.split(',').map(Number)),
  );

export const gpxPositions = (gpx: string) =>
  [...gpx.matchAll(/lat="(.*?)" lon="(.*?)"/g)].map(([, lat, lon]) => ({
    lat: Number(lat),
    lon: Number(lon),
  }));
