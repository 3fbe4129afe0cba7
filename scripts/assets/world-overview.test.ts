import atlas from 'world-atlas/countries-50m.json';
import { createWorldOverview } from './world-overview.ts';

const { features } = createWorldOverview(atlas);
const findCountry = (name) => features.find(({ properties }) => properties.NAME === name);
const listRings = (country) => country.geometry.coordinates.flat();

function listEdgesSpanningMap(country) {
  return listRings(country).flatMap((ring) =>
    ring.slice(1).filter((end, index) => Math.abs(end[0] - ring[index][0]) > 180),
  );
}

test.each([
  ['Norway', 'NO'],
  ['France', 'FR'],
  ['Somaliland', '-99'],
])('gives %s the ISO_A2 value %s', (name, code) => {
  expect(findCountry(name).properties).toEqual({ NAME: name, ISO_A2: code });
});

test.each(['Russia', 'Fiji'])('has no edge of %s that spans the map', (name) => {
  expect(listEdgesSpanningMap(findCountry(name))).toEqual([]);
});

test('spans the map with Antarctica only along the south pole', () => {
  const latitudes = listEdgesSpanningMap(findCountry('Antarctica')).map((end) => end[1]);

  expect(latitudes).toEqual([-90]);
});

test('closes every ring', () => {
  const rings = features.flatMap(listRings);

  expect(rings.map((ring) => ring.at(-1))).toEqual(rings.map((ring) => ring[0]));
});
