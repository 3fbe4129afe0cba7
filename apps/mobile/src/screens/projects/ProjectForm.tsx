import type { ProjectDetails } from '@offline-mapper/core/storage/projects.ts';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useDiscardGuard } from '../../hooks/use-discard-guard.tsx';
import { describeNameProblem } from '../../text/errors.ts';
import { FormScrollView } from '../../ui/FormScrollView.tsx';
import { Page } from '../../ui/Page.tsx';
import { SubmitFooter } from '../../ui/SubmitFooter.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface ProjectFormProps<Result> {
  title: string;
  submitLabel: string;
  initialDetails: ProjectDetails;
  onSave: (details: ProjectDetails) => Promise<Result>;
  /** Leaves the screen after a successful save. */
  onSaved: (result: Result) => void;
  /** Further controls, below the name and the description. */
  children?: ReactNode;
}

export function ProjectForm<Result>({
  title,
  submitLabel,
  initialDetails,
  onSave,
  onSaved,
  children,
}: ProjectFormProps<Result>): ReactNode {
  const [name, setName] = useState(initialDetails.name);
  const [description, setDescription] = useState(initialDetails.description);
  const [submitCount, setSubmitCount] = useState(0);
  const allowLeaving = useDiscardGuard(
    name !== initialDetails.name || description !== initialDetails.description,
  );
  const nameProblem = describeNameProblem(name);

  const save = useAction(async () => {
    setSubmitCount(submitCount + 1);
    if (nameProblem !== null) return;
    const result = await onSave({ name, description });
    allowLeaving();
    onSaved(result);
  });

  return (
    <Page kind="form" title={title} footer={<SubmitFooter label={submitLabel} action={save} />}>
      <FormScrollView submitCount={submitCount}>
        <TextField
          label="Name"
          value={name}
          error={submitCount > 0 ? nameProblem : null}
          autoFocus
          returnKeyType="done"
          onChangeText={setName}
        />
        <TextField
          label="Description · Optional"
          value={description}
          multiline
          onChangeText={setDescription}
        />
        {children}
      </FormScrollView>
    </Page>
  );
}
