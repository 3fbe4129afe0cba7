import {
  COLORS,
  defineChoice,
  defineDate,
  defineNumber,
  defineText,
  NOTES,
  NUMBERED,
  REMEMBERED,
  REQUIRED,
  SEVERITY,
  TODAY,
  type ProjectTemplate,
} from './template.ts';

export const ENVIRONMENTAL_PROTECTION: ProjectTemplate<'environmental-protection'> = {
  id: 'environmental-protection',
  name: 'Environmental protection',
  description: 'Pollution sources, dumping, samples and affected areas',
  layers: [
    {
      name: 'Pollution sources',
      geometryType: 'point',
      color: COLORS.pink,
      fields: [
        defineChoice(
          'Source',
          ['Outfall', 'Stack', 'Spill', 'Leaking tank', 'Runoff', 'Open burning', 'Other'],
          REQUIRED,
        ),
        defineText('Pollutant'),
        defineText('Operator'),
        SEVERITY,
        defineDate('Found on', TODAY),
        NOTES,
      ],
    },
    {
      name: 'Dumping sites',
      geometryType: 'point',
      color: COLORS.brown,
      fields: [
        defineChoice(
          'Waste',
          ['Household', 'Construction', 'Tyres', 'Electronic', 'Chemical', 'Green waste', 'Mixed'],
          REQUIRED,
        ),
        defineNumber('Volume, m³'),
        defineChoice('Access', ['Truck', 'Off-road vehicle', 'On foot']),
        defineChoice('Progress', ['Found', 'Reported', 'Cleared']),
        defineDate('Found on', TODAY),
        NOTES,
      ],
    },
    {
      name: 'Samples',
      geometryType: 'point',
      color: COLORS.blue,
      fields: [
        defineText('Sample number', NUMBERED),
        defineChoice(
          'Medium',
          ['Surface water', 'Groundwater', 'Soil', 'Sediment', 'Air'],
          REMEMBERED,
        ),
        defineNumber('pH'),
        defineNumber('Conductivity, µS/cm'),
        defineNumber('Temperature, °C'),
        defineText('Sampled by', REMEMBERED),
        defineDate('Sampled on', TODAY),
        NOTES,
      ],
    },
    {
      name: 'Patrol routes',
      geometryType: 'line',
      color: COLORS.indigo,
      fields: [
        defineText('Route', REQUIRED),
        defineText('Inspector', REMEMBERED),
        defineDate('Patrolled on', TODAY),
        NOTES,
      ],
    },
    {
      name: 'Affected areas',
      geometryType: 'polygon',
      color: COLORS.violet,
      fields: [
        defineChoice(
          'Damage',
          [
            'Contaminated soil',
            'Illegal logging',
            'Illegal extraction',
            'Burnt area',
            'Erosion',
            'Other',
          ],
          REQUIRED,
        ),
        SEVERITY,
        defineDate('Surveyed on', TODAY),
        NOTES,
      ],
    },
  ],
};
