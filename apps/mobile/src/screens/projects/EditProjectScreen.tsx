import { updateProjectDetails } from '@offline-mapper/core/storage/projects.ts';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { ProjectForm } from './ProjectForm.tsx';

export function EditProjectScreen({ navigation, route }: ScreenProps<'EditProject'>): ReactNode {
  const storage = useStorage();
  const project = useEntity('projects', route.params.projectId);
  if (project === undefined) return null;
  return (
    <ProjectForm
      title="Rename project"
      submitLabel="Save"
      initialDetails={project}
      onSave={(details) => updateProjectDetails(storage, project.id, details)}
      onSaved={navigation.goBack}
    />
  );
}
