import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import { intersectsBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { toImportedName } from '@offline-mapper/core/model/name.ts';
import type { Project } from '@offline-mapper/core/model/project.ts';
import { useEntity, useMaps } from '../../../hooks/use-entities.ts';

/** What the route and the user have chosen. It outlasts a change of answers. */
export interface TargetChoice {
  /** Undefined for a new project. */
  projectId?: string;
  name?: string;
  mapId?: string | null;
}

export interface ResolvedTarget {
  /** Undefined for a new project. */
  project: Project | undefined;
  name: string;
  map: BaseMap | undefined;
}

/** A new project defaults to the dataset's name and the newest map that covers some of it. */
export function useImportTarget(
  choice: TargetChoice,
  dataset: ReadDataset,
  bounds: Bounds,
): ResolvedTarget {
  const maps = useMaps();
  const project = useEntity('projects', choice.projectId ?? null);
  const mapId = project ? project.mapId : choice.mapId;
  return {
    project,
    name: project?.name ?? choice.name ?? toImportedName(dataset.name),
    map: maps.find((map) =>
      mapId === undefined ? intersectsBounds(map.bounds, bounds) : map.id === mapId,
    ),
  };
}
