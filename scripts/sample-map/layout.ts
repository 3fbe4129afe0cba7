// The fixed features of the fictional valley. The rest of the sheet is derived from them.
import {
  addMeanders,
  createSpline,
  parsePoints,
  type Path,
  type Point,
  type Station,
} from './geometry.ts';

export type RoadClass = 'main' | 'lane' | 'track' | 'footpath';

export interface Road {
  roadClass: RoadClass;
  path: Path;
}

export interface Hill extends Point {
  /** Height above the surrounding upland. */
  heightM: number;
  radiusM: number;
  name?: string;
}

export interface Settlement extends Point {
  radiusM: number;
}

export interface PlaceName extends Point {
  kind: 'village' | 'farm' | 'wood' | 'lake';
  text: string;
}

/** Watercourses run from source to mouth. */
export const RIVER = createSpline(`1620,-560 1450,-480 1310,-500 1180,-380 1130,-330 980,-320
  880,-220 830,-110 690,-70 600,10 550,120 440,160 350,150 270,210 190,280 80,262 -20,250 -130,320
  -240,350 -340,345 -420,420 -490,480 -610,510 -720,590 -940,690 -1170,765 -1290,790 -1400,870
  -1620,900`);

export const STREAMS = [
  '330,-1330 270,-1130 265,-950 310,-770 290,-600 265,-430 320,-270 375,-120 385,20 350,150',
  '-820,-1300 -790,-1080 -740,-880 -790,-680 -760,-470 -660,-260 -620,-40 -570,150 -530,330 -490,480',
  '-1380,-560 -1200,-440 -1010,-400 -830,-310 -649,-262',
  '900,-1420 980,-1220 1010,-1020 1100,-820 1120,-590 1130,-330',
  '130,1440 60,1240 20,1040 60,840 10,650 -80,490 -130,320',
  '1380,1230 1200,1050 1080,830 990,610 860,420 700,290 550,120',
  '-700,1400 -740,1200 -830,1030 -880,860 -930,720',
].map((text) => addMeanders(createSpline(text)));

export const LAKE = createSpline(`-720,590 -765,582 -810,560 -870,568 -915,600 -975,606 -1040,600
  -1100,630 -1125,690 -1175,745 -1165,785 -1110,800 -1060,835 -1000,825 -955,785 -900,775 -845,765
  -805,725 -790,670 -745,635 -720,590`);

export const HILLS: Hill[] = [
  { x: -230, y: -760, heightM: 140, radiusM: 300, name: 'Falcon Hill' },
  { x: -280, y: -1380, heightM: 135, radiusM: 280 },
  { x: 640, y: -1180, heightM: 160, radiusM: 290 },
  { x: -1220, y: -950, heightM: 175, radiusM: 370, name: 'High Crag' },
  { x: -1240, y: -110, heightM: 70, radiusM: 230 },
  { x: 560, y: 1000, heightM: 175, radiusM: 330, name: 'Beacon Top' },
  { x: -400, y: 1240, heightM: 125, radiusM: 280 },
  { x: 1350, y: 520, heightM: 140, radiusM: 300 },
];

const HILL_LANE = createSpline('0,-20 -10,-110 10,-210 70,-310 110,-410');
const HILL_TRACK = createSpline(`110,-410 108,-455 60,-478 -30,-470 -130,-478 -170,-500 -150,-528
  -70,-545 10,-580 55,-650 52,-730 30,-800 -15,-845 -70,-830 -110,-785 -165,-755 -230,-760`);
const RIDGE_PATH = createSpline(
  '-230,-760 -320,-735 -410,-660 -425,-570 -350,-520 -300,-470 -370,-410 -410,-330 -350,-230',
);
const CHURCH_LANE = createSpline('-350,-230 -280,-150 -215,-70 -180,30');
const HIGH_STREET = createSpline('-180,30 -90,8 0,-20');

export const BRIDGE_LANE = createSpline(`0,-20 30,70 62,170 84,262 110,350 200,430 340,470 500,470
  660,500 800,590 900,720 970,900 1040,1100 1150,1300 1230,1620`);

export const ROADS: Road[] = [
  {
    roadClass: 'main',
    path: createSpline(`-1620,640 -1380,560 -1130,480 -880,400 -660,260 -420,115 -180,30 -90,8 0,-20
      130,-58 270,-115 520,-240 740,-390 960,-530 1230,-660 1620,-760`),
  },
  ...[
    HILL_LANE,
    CHURCH_LANE,
    BRIDGE_LANE,
    createSpline(
      '-420,115 -385,20 -310,-45 -215,-70 -110,-100 -10,-110 100,-150 210,-165 270,-115',
    ),
    createSpline('-280,-150 -180,-195 -80,-215 10,-210'),
    createSpline('110,350 20,420 -130,490 -300,560 -460,670 -600,790'),
    createSpline('-660,260 -730,130 -790,0 -850,-110'),
  ].map((path): Road => ({ roadClass: 'lane', path })),
  ...[
    HILL_TRACK,
    ...[
      '-600,790 -750,880 -930,930 -1140,960 -1360,1050 -1620,1090',
      '-850,-110 -900,-240 -1040,-290 -1220,-300 -1400,-370 -1620,-360',
      '520,-240 520,-370 580,-500 720,-600 830,-740 860,-920 820,-1080',
      '660,500 790,330 880,170 1010,20 1190,-100 1400,-180 1620,-280',
      '340,470 300,580 220,690 230,830 300,930',
      '30,-800 70,-950 60,-1120 90,-1300 40,-1620',
      '-300,560 -290,690 -200,800 -160,960 -130,1150 -150,1350 -90,1620',
    ].map(createSpline),
  ].map((path): Road => ({ roadClass: 'track', path })),
  ...[
    RIDGE_PATH,
    ...[
      '300,930 380,990 470,985 560,1000 670,1000 740,940 790,830 900,720',
      '-350,-230 -480,-240 -600,-350 -740,-520 -900,-610 -1010,-720 -1050,-850 -1130,-930 -1220,-950',
      '62,170 -40,205 -160,275 -330,295 -470,400 -640,470 -780,525 -960,550 -1130,480',
      '820,-1080 740,-1110 640,-1180',
    ].map(createSpline),
  ].map((path): Road => ({ roadClass: 'footpath', path })),
];

export const SETTLEMENTS: Settlement[] = [
  { x: -110, y: -90, radiusM: 370 },
  { x: 110, y: -400, radiusM: 55 },
  { x: -590, y: 780, radiusM: 75 },
  { x: -840, y: -90, radiusM: 70 },
  { x: 440, y: 475, radiusM: 100 },
  { x: 900, y: -500, radiusM: 110 },
  { x: 1190, y: -100, radiusM: 60 },
  { x: 105, y: 340, radiusM: 55 },
];

export const CHURCH: Station = { x: -122, y: -44, angleRad: -0.26 };

export const PLACE_NAMES: PlaceName[] = [
  { kind: 'village', text: 'Alderbrook', x: -150, y: -268 },
  { kind: 'farm', text: 'Larch Farm', x: -960, y: -10 },
  { kind: 'farm', text: 'Sunnyside', x: 440, y: 395 },
  { kind: 'farm', text: 'Eastcote', x: 850, y: -590 },
  { kind: 'farm', text: 'Mere End', x: -480, y: 860 },
  { kind: 'lake', text: 'Heron Mere', x: -965, y: 712 },
  { kind: 'wood', text: 'Badger Wood', x: -560, y: -1050 },
  { kind: 'wood', text: 'Owl Wood', x: 640, y: 730 },
];

export const RIVER_NAME = { text: 'River Alder', path: createSpline('640,90 760,-10 900,-130') };

export const POWER_LINE = parsePoints('-480,232 -180,112 130,22 560,-160');

/** A loop from the village over Falcon Hill. */
export const WALK = [HILL_LANE, HILL_TRACK, RIDGE_PATH, CHURCH_LANE, HIGH_STREET].flat();
