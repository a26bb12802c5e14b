import { createElement, type PropsWithChildren } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { expect, test, vi } from 'vitest';
import { nativeMap } from '../../src/phone/native-map';
import { trackDrawing } from '../../src/screens/map/drawings';

function mapLibreDouble() {
  const part = () => vi.fn(({ children }: PropsWithChildren<Record<string, unknown>>) => children);
  return {
    Map: part(),
    Camera: part(),
    GeoJSONSource: part(),
    Layer: part(),
    LogManager: { onLog: vi.fn() },
  };
}

test('no line of the native log reaches the console, as a tile names a position', () => {
  const library = mapLibreDouble();
  nativeMap(library as never);
  const [handle] = library.LogManager.onLog.mock.lastCall!;
  expect(handle({ level: 'error', message: 'Failed to load tile 14/8692/5695=>14' })).toBe(true);
  expect(handle({ level: 'warn', message: 'Request failed: /14/8692/5695.pbf' })).toBe(true);
});

test('the native map takes and gives the longitude first, and stacks the layers in order', () => {
  const library = mapLibreDouble();
  const drawing = trackDrawing([]);
  const events = { onMove: vi.fn(), onRest: vi.fn(), onDrawn: vi.fn(), onFailure: vi.fn() };
  const props = {
    mapStyle: 'style.json',
    goal: { lat: 48, lon: 11, zoom: 9 },
    drawings: [drawing],
    ...events,
  };
  renderToStaticMarkup(createElement(nativeMap(library as never), props));
  expect(library.Camera.mock.lastCall![0].initialViewState).toEqual({ center: [11, 48], zoom: 9 });
  expect(library.Layer.mock.calls.map(([layer]) => layer)).toEqual(drawing.layers);

  const rest = library.Map.mock.lastCall![0].onRegionDidChange as (event: unknown) => void;
  rest({ nativeEvent: { center: [12, 49], zoom: 10, bearing: 0 } });
  expect(events.onRest).toHaveBeenCalledWith({ lat: 49, lon: 12, zoom: 10 });
});
