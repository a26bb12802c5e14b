import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const HOSTED_GROUND = { day: '#DDEECC', night: '#112233' };

type Fault = 'refuses styles' | 'hangs on styles' | 'refuses tiles' | 'hangs on tiles';

/** Serves /day.json and /night.json on localhost: a plain ground, and vector tiles that are empty. */
export async function startMapService() {
  const server = createServer(({ url = '' }, response) => {
    const theme = /^\/(day|night)\.json$/.exec(url)?.[1] as keyof typeof HOSTED_GROUND | undefined;
    const asked = theme ? 'styles' : 'tiles';
    if (service.fault === `hangs on ${asked}`) return;
    const status = service.fault === `refuses ${asked}` ? { styles: 403, tiles: 429 }[asked] : 200;
    response.writeHead(status, { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
    response.end(theme && status === 200 ? JSON.stringify(styleOf(HOSTED_GROUND[theme])) : '');
  });
  const styleOf = (ground: string) => ({
    version: 8,
    sources: { world: { type: 'vector', tiles: [`${service.address}/{z}/{x}/{y}.pbf`] } },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': ground } },
      { id: 'roads', type: 'line', source: 'world', 'source-layer': 'roads' },
    ],
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const service = {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fault: null as Fault | null,
    stop: () => server.close().closeAllConnections(),
  };
  return service;
}
