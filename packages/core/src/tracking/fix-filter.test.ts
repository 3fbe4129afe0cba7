import {
  addSpikes,
  CORRELATED_ERROR,
  createPointFixes,
  offsetFix,
  simulateRoute,
  WHITE_ERROR,
} from '../../testing/simulated-route.ts';
import { DEFAULT_SETTINGS } from '../model/settings.ts';
import { createFilterState, filterFixes } from './fix-filter.ts';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function createState() {
  return createFilterState({
    startTimeMs: 0,
    nextSegment: 0,
    distanceM: 0,
    altitudeReference: null,
  });
}

function filterPoints(fixes, settings = DEFAULT_SETTINGS) {
  return filterFixes(createState(), fixes, settings).points;
}

const listTimesS = (points) => points.map(({ timeMs }) => timeMs / 1000);
const countSegments = (points) => new Set(points.map(({ segment }) => segment)).size;
const calculateError = (points, distanceM) => Math.abs(points.at(-1).distanceM / distanceM - 1);

describe('single fixes', () => {
  test.each([
    ['whose accuracy is worse than 50 m', { accuracyM: 51 }],
    ['whose accuracy is negative', { accuracyM: -1 }],
    ['without a latitude', { latitude: NaN }],
    ['that is an impossible jump', { latitude: 47.501 }],
    ['whose time is years ahead', { timestampMs: 1e11 }],
  ])('drops a fix %s', (_, overrides) => {
    const fixes = createPointFixes(5);
    fixes[2] = { ...fixes[2], ...overrides };
    const state = createState();

    const points = fixes.flatMap((fix) => filterFixes(state, [fix], DEFAULT_SETTINGS).points);

    expect(listTimesS(points)).toEqual([0, 3, 9, 12]);
  });

  test('keeps a fix whose accuracy is exactly 50 m', () => {
    const fixes = createPointFixes(3).map((fix) => ({ ...fix, accuracyM: 50 }));

    expect(filterPoints(fixes)).toHaveLength(3);
  });

  test('drops fixes at 0,0 even when they agree', () => {
    const fixes = createPointFixes(5).map((fix) => ({ ...fix, longitude: 0, latitude: 0 }));

    expect(filterPoints(fixes)).toEqual([]);
  });

  test('drops cached fixes from before the start', () => {
    const fixes = createPointFixes(6, { startTimeMs: -12_000 });

    expect(listTimesS(filterPoints(fixes))).toEqual([-3, 0, 3]);
  });

  test('drops a bad first fix', () => {
    const [first, ...rest] = createPointFixes(5);

    expect(listTimesS(filterPoints([offsetFix(first, 0, 800), ...rest]))).toEqual([3, 6, 9, 12]);
  });

  test('drops a fix that arrives after a newer one', () => {
    const [first, second, third, fourth] = createPointFixes(4);
    const state = createState();
    filterFixes(state, [first, second, fourth], DEFAULT_SETTINGS);

    expect(filterFixes(state, [third], DEFAULT_SETTINGS).points).toEqual([]);
  });
});

describe('settings', () => {
  test('applies the interval', () => {
    const { fixes } = simulateRoute([{ durationS: 25, speedMps: 8 }]);

    const points = filterPoints(fixes, { trackIntervalS: 10, trackMinDistanceM: 5 });

    expect(listTimesS(points)).toEqual([0, 10, 20]);
  });

  test('applies the minimum distance', () => {
    const { fixes } = simulateRoute([{ durationS: 35, speedMps: 1.4 }]);

    const points = filterPoints(fixes, { trackIntervalS: 1, trackMinDistanceM: 20 });

    expect(listTimesS(points)).toEqual([0, 15, 30]);
  });
});

describe('jumps', () => {
  test.each([
    ['drive', 35],
    ['flight', 250],
  ])('keeps a %s from its first fix', (_, speedMps) => {
    const { fixes } = simulateRoute([{ durationS: 61, speedMps }]);

    expect(filterPoints(fixes).at(-1).distanceM).toBeCloseTo(60 * speedMps, 0);
  });

  test('keeps a drive that follows a walk in one segment', () => {
    const { fixes } = simulateRoute([{ durationS: 60 }, { durationS: 60, speedMps: 30 }]);

    expect(countSegments(filterPoints(fixes))).toBe(1);
  });

  test('drops a wrong position that lasts several seconds', () => {
    const fixes = simulateRoute([{ durationS: 60 }]).fixes.map((fix, index) =>
      index >= 20 && index < 28 ? offsetFix(fix, 0, 100) : fix,
    );

    expect(new Set(filterPoints(fixes).map(({ latitude }) => latitude))).toEqual(new Set([47.5]));
  });

  test('drops a spike just before a loss of signal', () => {
    const legs = [{ durationS: 60 }, { durationS: 240, hasSignal: false }, { durationS: 60 }];
    const { fixes } = simulateRoute(legs);
    fixes[59] = offsetFix(fixes[59], 0, 200);

    expect(new Set(filterPoints(fixes).map(({ latitude }) => latitude))).toEqual(new Set([47.5]));
  });

  test('follows a lasting relocation in a new segment, without its distance', () => {
    const fixes = simulateRoute([{ durationS: 120 }]).fixes.map((fix, index) =>
      index >= 60 ? offsetFix(fix, 0, 5000) : fix,
    );

    const points = filterPoints(fixes);

    expect(countSegments(points)).toBe(2);
    expect(points.at(-1).distanceM).toBeLessThan(120 * 1.4);
  });
});

describe('signal', () => {
  test.each([
    ['a short loss continues the segment', { durationS: 30 }, 1],
    ['a long loss starts a segment', { durationS: 120 }, 2],
    ['a long loss while standing continues the segment', { durationS: 600, speedMps: 0 }, 1],
  ])('%s', (_, gap, expectedCount) => {
    const legs = [{ durationS: 60 }, { ...gap, hasSignal: false }, { durationS: 60 }];

    expect(countSegments(filterPoints(simulateRoute(legs).fixes))).toBe(expectedCount);
  });

  test('counts the fixes of a standing user as usable', () => {
    const { fixes } = simulateRoute([{ durationS: 300, speedMps: 0 }]);
    const state = createState();
    filterFixes(state, fixes.slice(0, -1), DEFAULT_SETTINGS);

    const result = filterFixes(state, fixes.slice(-1), DEFAULT_SETTINGS);

    expect(result).toEqual({ points: [], hasUsableFix: true });
  });
});

describe('turns', () => {
  const createRows = (durationS) =>
    [90, 270, 90, 270, 90, 270, 90, 270].map((bearingDeg) => ({ durationS, bearingDeg }));

  test('measures a walk up and down 200 m rows within 3%', () => {
    const { fixes, distanceM } = simulateRoute(createRows(143));

    expect(calculateError(filterPoints(fixes), distanceM)).toBeLessThan(0.03);
  });

  test('keeps adding points in a small area while the device reports movement', () => {
    const fixes = simulateRoute(createRows(8)).fixes.map((fix) => ({ ...fix, speedMps: 1.4 }));

    expect(listTimesS(filterPoints(fixes)).at(-1)).toBe(60);
  });
});

describe('altitude', () => {
  const withSeaLevel = (fix) => ({
    ...fix,
    altitude: { heightM: fix.altitude.heightM - 48, reference: 'seaLevel' },
  });

  test('converts heights once a fix has arrived in both references', () => {
    const fixes = createPointFixes(5);

    const points = filterPoints([...fixes.slice(0, 2).map(withSeaLevel), ...fixes.slice(1)]);

    expect(points.map(({ altitudeM }) => altitudeM)).toEqual([452, 452, 452, 452, 452]);
  });

  test('omits heights that cannot be converted', () => {
    const fixes = createPointFixes(12);

    const points = filterPoints([...fixes.slice(0, 2), ...fixes.slice(10).map(withSeaLevel)]);

    expect(points.map(({ altitudeM }) => altitudeM)).toEqual([500, 500, null, null]);
  });
});

describe.each([
  ['correlated', CORRELATED_ERROR],
  ['white', WHITE_ERROR],
])('with %s error', (_, error) => {
  const WALK = [
    { durationS: 400, bearingDeg: 80 },
    { durationS: 200, bearingDeg: 170 },
    { durationS: 300, bearingDeg: 120, turnDegPerS: -0.8 },
    { durationS: 600, bearingDeg: 20, speedMps: 1 },
  ];

  test.each([
    ['a walk', WALK],
    ['a walk through a tunnel', [...WALK, { durationS: 240, hasSignal: false }, ...WALK]],
    ['a walk with a stop', [...WALK, { durationS: 900, speedMps: 0 }, ...WALK]],
    [
      'a walk with a corner every 100 m',
      Array.from({ length: 20 }, (_, index) => ({ durationS: 71, bearingDeg: 90 * (index % 2) })),
    ],
    ['a slow walk', [{ durationS: 1800, speedMps: 0.6, turnDegPerS: 0.1 }]],
    ['a drive', WALK.map((leg) => ({ ...leg, speedMps: 20 }))],
  ])('measures %s with spikes within 3%%', (_, legs) => {
    const errors = SEEDS.map((seed) => {
      const { fixes, distanceM } = simulateRoute(legs, { seed, error });
      return calculateError(filterPoints(addSpikes(fixes, seed)), distanceM);
    });

    expect(Math.max(...errors)).toBeLessThan(0.03);
  });

  test('measures a walk across 180° within 3%', () => {
    const { fixes, distanceM } = simulateRoute(WALK, { error, origin: [179.997, -16.8] });

    expect(calculateError(filterPoints(fixes), distanceM)).toBeLessThan(0.03);
  });

  test('adds at most the error of a few fixes while standing for an hour', () => {
    const distancesM = SEEDS.map((seed) => {
      const { fixes } = simulateRoute([{ durationS: 3600, speedMps: 0 }], { seed, error });
      return filterPoints(fixes).at(-1).distanceM;
    });

    expect(Math.max(...distancesM)).toBeLessThan(30);
  });
});
