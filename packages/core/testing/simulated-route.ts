// Free of Jest's globals, so that a child process can import it.

const METERS_PER_DEGREE = (Math.PI * 6_371_008.8) / 180;

/** The error of a receiver that drifts slowly, as a phone's does (first-order Gauss-Markov). */
export const CORRELATED_ERROR = { driftM: 3, correlationS: 60, whiteM: 0.5 };
export const WHITE_ERROR = { driftM: 0, correlationS: 60, whiteM: 3 };
const NO_ERROR = { driftM: 0, correlationS: 60, whiteM: 0 };

/** Returns a Park-Miller generator of numbers in (0, 1). */
export function createRandom(seed) {
  let state = 1 + ((seed * 1_000_003 + 12_345) % 2_147_483_646);
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function createErrorSource(random, { driftM, correlationS, whiteM }) {
  const sampleNormal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const retention = Math.exp(-1 / correlationS);
  let currentDriftM = driftM * sampleNormal();
  return () => {
    currentDriftM =
      retention * currentDriftM + driftM * Math.sqrt(1 - retention ** 2) * sampleNormal();
    return currentDriftM + whiteM * sampleNormal();
  };
}

export function offsetFix(fix, eastM, northM) {
  const longitude =
    fix.longitude + eastM / METERS_PER_DEGREE / Math.cos((fix.latitude * Math.PI) / 180);
  return {
    ...fix,
    longitude: longitude - 360 * Math.round(longitude / 360),
    latitude: fix.latitude + northM / METERS_PER_DEGREE,
  };
}

/**
 * Returns one fix a second along `legs`, and the true distance. A leg has `durationS`, and
 * optionally `speedMps`, `bearingDeg`, `turnDegPerS`, `climbMps` and `hasSignal`.
 */
export function simulateRoute(legs, options = {}) {
  const { seed = 1, error = NO_ERROR, origin = [10, 47.5], startTimeMs = 0 } = options;
  const random = createRandom(seed);
  const [getEastErrorM, getNorthErrorM, getUpErrorM] = [0, 1, 2].map(() =>
    createErrorSource(random, error),
  );
  // The radius that holds 68% of a circular normal distribution is 1.5 standard deviations.
  const accuracyM = Math.max(4, 1.5 * Math.hypot(error.driftM, error.whiteM));
  let truth = { longitude: origin[0], latitude: origin[1] };
  let heightM = 500;
  let timestampMs = startTimeMs;
  let distanceM = 0;
  const fixes = [];
  for (const leg of legs) {
    const { speedMps = 1.4, bearingDeg = 90, turnDegPerS = 0, climbMps = 0 } = leg;
    for (let second = 0; second < leg.durationS; second++) {
      const fix = {
        ...offsetFix(truth, getEastErrorM(), getNorthErrorM()),
        accuracyM,
        altitude: { heightM: heightM + 1.6 * getUpErrorM(), reference: 'ellipsoid' },
        speedMps: null,
        courseDeg: null,
        timestampMs,
      };
      if (leg.hasSignal ?? true) fixes.push(fix);
      const bearingRad = ((bearingDeg + turnDegPerS * second) * Math.PI) / 180;
      truth = offsetFix(truth, speedMps * Math.sin(bearingRad), speedMps * Math.cos(bearingRad));
      heightM += climbMps;
      distanceM += speedMps;
      timestampMs += 1000;
    }
  }
  return { fixes, distanceM };
}

/** Displaces about one fix in 50 by 40 to 400 m, without a worse reported accuracy. */
export function addSpikes(fixes, seed) {
  const random = createRandom(seed + 1000);
  return fixes.map((fix) => {
    if (random() > 0.02) return fix;
    const [distanceM, angleRad] = [40 + 360 * random(), 2 * Math.PI * random()];
    return offsetFix(fix, distanceM * Math.cos(angleRad), distanceM * Math.sin(angleRad));
  });
}

/** 10 m every 3 s to the east, so that each fix becomes a point under the default settings. */
export function createPointFixes(count, options) {
  const { fixes } = simulateRoute([{ durationS: 3 * count, speedMps: 10 / 3 }], options);
  return fixes.filter((_, index) => index % 3 === 0);
}
