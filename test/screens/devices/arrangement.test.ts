import { expect, test } from 'vitest';
import { arrange } from '../../../src/screens/devices/arrangement';
import { createRig } from '../../sensors/bluetooth/rig';

function watching(options) {
  const rig = createRig(options);
  let places = [];
  rig.accessories.devices.subscribe(({ list }) => (places = arrange(list, places)));
  const namesIn = (wanted) =>
    places.filter(({ group }) => group === wanted).map(({ device }) => device.name);
  rig.accessories.scan();
  rig.wait(1);
  return { ...rig, namesIn };
}

test('a crowd of strangers moves no receiver or sensor', () => {
  const { radio, namesIn, wait } = watching();
  const nearby = namesIn('nearby');
  radio.crowded.set(true);
  wait(1);
  expect([nearby.length, namesIn('others').length]).toEqual([9, 30]);
  expect(namesIn('nearby')).toEqual(nearby);
});

test('a device stays in its row when it is saved, until the list is arranged afresh', () => {
  const { accessories, thermometer, namesIn, pair } = watching();
  const nearby = namesIn('nearby');
  pair(thermometer);
  expect([namesIn('saved'), namesIn('nearby')]).toEqual([[], nearby]);
  const [first] = arrange(accessories.devices.get().list, []);
  expect(first).toMatchObject({ group: 'saved', device: { id: thermometer.id } });
});

test('a forgotten device goes to the end of the nearby ones', async () => {
  const { accessories, strap, namesIn, wait } = watching({ paired: ['strap'] });
  expect(namesIn('saved')).toEqual([strap.name]);
  await accessories.forget(strap.id);
  wait(1);
  expect([namesIn('saved'), namesIn('nearby').at(-1)]).toEqual([[], strap.name]);
});

test('a stranger that a later packet shows to be a sensor joins the end of the nearby ones', () => {
  const device = (id, kinds) => ({ id, kinds, saved: false, hint: null });
  const before = arrange([device('late', []), device('strap', ['hr'])], []);
  const places = arrange([device('late', ['temp']), device('strap', ['hr'])], before);
  expect(places.map(({ group, device }) => `${group} ${device.id}`)).toEqual([
    'nearby strap',
    'nearby late',
  ]);
});
