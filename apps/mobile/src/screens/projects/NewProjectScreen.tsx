import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { Labeled } from '../../ui/Labeled.tsx';
import { BaseMapOptions } from './BaseMapOptions.tsx';
import { ProjectForm } from './ProjectForm.tsx';
import { BLANK_TEMPLATE, TemplateOptions } from './TemplateOptions.tsx';

export function NewProjectScreen({ navigation, route }: ScreenProps<'NewProject'>): ReactNode {
  const storage = useStorage();
  const [mapId, setMapId] = useState(route.params.mapId);
  const [template, setTemplate] = useState(BLANK_TEMPLATE);
  return (
    <ProjectForm
      title="New project"
      submitLabel="Create project"
      initialDetails={{ name: '', description: '' }}
      onSave={(details) => createProject(storage, { ...details, mapId, layers: template.layers })}
      onSaved={(projectId) => navigation.replace('Map', { projectId })}
    >
      <Labeled label="Template">
        <TemplateOptions selectedTemplate={template} onSelect={setTemplate} />
      </Labeled>
      <Labeled label="Base map">
        <BaseMapOptions selectedMapId={mapId} onSelect={setMapId} />
      </Labeled>
    </ProjectForm>
  );
}
