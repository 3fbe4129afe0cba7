import samples from '../../../testing/crs-samples.json';
import { calculateDistanceM } from '../distance.ts';
import { resolveCrs } from './crs.ts';
import { searchCrs } from './registry.ts';

const findSample = (code) => samples.find((sample) => sample.code === code);

// The samples hold GDAL 3.13's definitions of each system, and its WGS84 result for one position.
describe.each(samples)('$code, $name', ({ code, esriWkt, ogcWkt, coordinates, wgs84 }) => {
  test.each([
    ['its code', code],
    ['an ESRI .prj', esriWkt],
    ['OGC WKT', ogcWkt],
  ])('lies within 5 m of GDAL, given %s', (_, definition) => {
    expect(calculateDistanceM(resolveCrs(definition).toWgs84(coordinates), wgs84)).toBeLessThan(5);
  });
});

test.each([
  '4326',
  'EPSG:4326',
  'epsg:4258',
  'urn:ogc:def:crs:OGC:1.3:CRS84',
  'urn:ogc:def:crs:EPSG::4326',
  'http://www.opengis.net/def/crs/EPSG/0/4326',
])('leaves coordinates in %s untouched', (definition) => {
  expect(resolveCrs(definition)).toEqual({ toWgs84: null });
});

test('applies the TOWGS84 of a datum that is not registered', () => {
  const { esriWkt, coordinates, wgs84 } = findSample('EPSG:27700');
  const wkt = esriWkt
    .replace('D_OSGB_1936', 'Local')
    .replace(']],PRIMEM', '],TOWGS84[446.448,-125.157,542.06,0.15,0.247,0.842,-20.489]],PRIMEM');

  expect(calculateDistanceM(resolveCrs(wkt).toWgs84(coordinates), wgs84)).toBeLessThan(5);
});

test('ignores the vertical system that ArcGIS appends', () => {
  const { esriWkt, coordinates, wgs84 } = findSample('EPSG:28992');
  const { toWgs84 } = resolveCrs(`${esriWkt},VERTCS["NAP",VDATUM["NAP"],UNIT["Meter",1.0]]`);

  expect(calculateDistanceM(toWgs84(coordinates), wgs84)).toBeLessThan(5);
});

test('never takes an unknown datum for WGS84', () => {
  const wkt = findSample('EPSG:27700').esriWkt.replace('D_OSGB_1936', 'D_Local');

  expect(resolveCrs(wkt)).toEqual({ problem: 'unknownDatum' });
});

test('refuses a custom system whose projection is not read reliably', () => {
  const wkt = findSample('EPSG:27200').esriWkt.replace(/^PROJCS\["\w+"/, 'PROJCS["Custom"');

  expect(resolveCrs(wkt)).toEqual({ problem: 'unknownCrs' });
});

test.each(['EPSG:999999', 'LOCAL_CS["Site"]', ''])('does not know %j', (definition) => {
  expect(resolveCrs(definition)).toEqual({ problem: 'unknownCrs' });
});

test.each(['27700', 'osgb36 british'])('finds a system by %j', (query) => {
  expect(searchCrs(query, 1)).toEqual([
    { code: 'EPSG:27700', name: 'OSGB36 / British National Grid' },
  ]);
});

test('does not place a position far from every area that its datum has a shift for', () => {
  // Beijing 1954 has no published shift for Manchuria.
  expect(resolveCrs('EPSG:4214').toWgs84([129, 47])).toEqual([NaN, NaN]);
});

test('does not take Tokyo 1892 for Tokyo, whose longitudes differ by 10 seconds', () => {
  expect(resolveCrs('EPSG:5171')).toEqual({ problem: 'unknownCrs' });
});
