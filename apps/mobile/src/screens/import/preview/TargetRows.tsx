import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useEntities } from '../../../hooks/use-entities.ts';
import { useSheets } from '../../../state/app-context.ts';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { Labeled } from '../../../ui/Labeled.tsx';
import { LinkRow } from '../../../ui/LinkRow.tsx';
import { NameSheet } from '../../../ui/NameSheet.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { BaseMapOptions } from '../../projects/BaseMapOptions.tsx';
import { BaseMapTile } from '../../projects/BaseMapTile.tsx';
import { RadioSheet } from '../RadioOptions.tsx';
import type { ResolvedTarget, TargetChoice } from './use-import-target.ts';

interface TargetRowsProps {
  target: ResolvedTarget;
  /** Receives only the members that change. */
  onChange: (changes: TargetChoice) => void;
}

export function TargetRows({ target, onChange }: TargetRowsProps): ReactNode {
  const { project, name, map } = target;
  const { showSheet, hideSheet } = useSheets();
  const projects = useEntities('projects');

  function chooseProject(): void {
    const projectOptions = [...projects]
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
      .map((option) => ({ value: option.id, title: option.name }));
    showSheet(
      <RadioSheet<string | undefined>
        label="Import into"
        options={[{ value: undefined, title: 'A new project' }, ...projectOptions]}
        selectedValue={project?.id}
        onSelect={(projectId) => onChange({ projectId })}
      />,
    );
  }

  function chooseName(): void {
    showSheet(
      <NameSheet
        title="New project"
        initialName={name}
        onSave={(newName) => onChange({ name: newName })}
      />,
    );
  }

  function chooseMap(): void {
    showSheet(
      <Sheet title="Base map">
        <BaseMapOptions
          selectedMapId={map?.id ?? null}
          onSelect={(mapId) => {
            hideSheet();
            onChange({ mapId });
          }}
        />
      </Sheet>,
    );
  }

  return (
    <Labeled label="Import into">
      <RowGroup>
        <LinkRow
          title="Project"
          subtitle={project?.name ?? 'A new project'}
          leading={<IconDisc icon={project ? FolderOpen : FolderPlus} />}
          onPress={chooseProject}
        />
        {!project && (
          <LinkRow
            title="Name"
            subtitle={name}
            leading={<IconDisc icon={Pencil} />}
            onPress={chooseName}
          />
        )}
        {!project && (
          <LinkRow
            title="Base map"
            subtitle={map?.name ?? 'No base map'}
            leading={<BaseMapTile map={map} />}
            onPress={chooseMap}
          />
        )}
      </RowGroup>
    </Labeled>
  );
}
