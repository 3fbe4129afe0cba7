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

test('places a system on the authalic sphere within 15 m of GDAL', () => {
  const position = resolveCrs('EPSG:9311').toWgs84([1_500_000, -1_200_000]);

  expect(calculateDistanceM(position, [-83.904524, 32.908823])).toBeLessThan(15);
});

test('refuses a custom system whose method has no name in WKT 1', () => {
  const wkt = `PROJCS["Custom",GEOGCS["GCS_North_American_1927",DATUM["D_North_American_1927",
    SPHEROID["Clarke_1866",6378206.4,294.978698213898]],PRIMEM["Greenwich",0.0],
    UNIT["Degree",0.0174532925199433]],PROJECTION["Lambert_Azimuthal_Equal_Area"],
    PARAMETER["Latitude of natural origin",45.0],PARAMETER["Longitude of natural origin",-100.0],
    PARAMETER["False easting",0.0],PARAMETER["False northing",0.0],UNIT["Meter",1.0]]`;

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

test('inverts a shift that is published only from WGS84', () => {
  // GDAL 3.13's result for Israeli Grid 05/12, which lies 78 m from the unshifted position.
  const position = resolveCrs('EPSG:6991').toWgs84([200538.576, 564692.247]);

  expect(calculateDistanceM(position, [35.006, 31.1735])).toBeLessThan(1);
});

describe('a system with heights', () => {
  test('leaves coordinates in WGS84 untouched', () => {
    expect(resolveCrs('urn:ogc:def:crs:EPSG::4979')).toEqual({ toWgs84: null });
  });

  const { ogcWkt, coordinates, wgs84 } = findSample('EPSG:28992');
  const verticalWkt = 'VERT_CS["NAP height",VERT_DATUM["NAP",2005],UNIT["metre",1]]';

  test.each([
    ['its code', 'EPSG:7415'],
    ['OGC WKT', `COMPD_CS["RD New + NAP height",${ogcWkt},${verticalWkt}]`],
  ])('is placed by its horizontal part, given %s', (_, definition) => {
    expect(calculateDistanceM(resolveCrs(definition).toWgs84(coordinates), wgs84)).toBeLessThan(5);
  });
});

describe('WKT 2 without an EPSG code', () => {
  const DEGREE = 'ANGLEUNIT["degree",0.0174532925199433]';
  const METRE = 'LENGTHUNIT["metre",1]';
  const WGS84 =
    '"WGS 84",DATUM["World Geodetic System 1984",ELLIPSOID["WGS 84",6378137,298.257223563]]';
  const createWkt = (baseSystem) => `PROJCRS["Custom",BASEGEOGCRS[${baseSystem}],
    CONVERSION["Custom",METHOD["Transverse Mercator"],
      PARAMETER["Latitude of natural origin",49,${DEGREE}],
      PARAMETER["Longitude of natural origin",-2,${DEGREE}],
      PARAMETER["Scale factor at natural origin",0.9996012717,SCALEUNIT["unity",1]],
      PARAMETER["False easting",400000,${METRE}],PARAMETER["False northing",-100000,${METRE}]],
    CS[Cartesian,2],AXIS["(E)",east],AXIS["(N)",north],${METRE}]`;

  test('shifts a datum that proj4 also knows only once', () => {
    const { coordinates, wgs84 } = findSample('EPSG:27700');
    const wkt = createWkt(`"OSGB36",DATUM["Ordnance Survey of Great Britain 1936",
      ELLIPSOID["Airy 1830",6377563.396,299.3249646]]`);

    expect(calculateDistanceM(resolveCrs(wkt).toWgs84(coordinates), wgs84)).toBeLessThan(5);
  });

  test('knows WGS84 by its full name', () => {
    const origin = resolveCrs(createWkt(WGS84)).toWgs84([400_000, -100_000]);

    expect(calculateDistanceM(origin, [-2, 49])).toBeLessThan(0.01);
  });

  test('refuses parameters whose units are implied', () => {
    const wkt = createWkt(WGS84).replaceAll(`,${DEGREE}`, '');

    expect(resolveCrs(wkt)).toEqual({ problem: 'unknownCrs' });
  });
});
