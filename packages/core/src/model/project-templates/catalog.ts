import { AGRICULTURE } from './agriculture.ts';
import { ECOLOGY } from './ecology.ts';
import { ELECTRICAL_ENERGY } from './electrical-energy.ts';
import { ENVIRONMENTAL_PROTECTION } from './environmental-protection.ts';
import { GEOLOGY_AND_GEODESY } from './geology-and-geodesy.ts';
import { HOUSING_AND_UTILITIES } from './housing-and-utilities.ts';
import { INCIDENT_MANAGEMENT } from './incident-management.ts';
import { URBAN_MANAGEMENT } from './urban-management.ts';
import { WATER_AND_LAND } from './water-and-land.ts';

/** Pass a template's `layers` to `createProject`. */
export const PROJECT_TEMPLATES = [
  ELECTRICAL_ENERGY,
  AGRICULTURE,
  GEOLOGY_AND_GEODESY,
  HOUSING_AND_UTILITIES,
  ENVIRONMENTAL_PROTECTION,
  WATER_AND_LAND,
  ECOLOGY,
  INCIDENT_MANAGEMENT,
  URBAN_MANAGEMENT,
] as const;

export type ProjectTemplateId = (typeof PROJECT_TEMPLATES)[number]['id'];
