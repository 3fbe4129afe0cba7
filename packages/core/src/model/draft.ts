import type { Sketch } from '../geo/sketch.ts';
import type { AttachmentContent } from './attachment.ts';
import { AppError } from './errors.ts';
import type { FeatureContent } from './feature.ts';
import type { Attributes, Field } from './field.ts';
import { parseForm, type FormTexts } from './form.ts';

export type DraftStep = 'geometry' | 'form';

export interface DraftForm {
  /** What the form opened with: stored values and prefills. */
  initialTexts: FormTexts;
  texts: FormTexts;
}

/** Unsaved work on one feature. A project has at most one draft. It is immutable JSON. */
export interface Draft {
  id: string;
  projectId: string;
  layerId: string;
  /** Null for a new feature. */
  featureId: string | null;
  step: DraftStep;
  /** Null until the geometry is touched. */
  sketch: Sketch | null;
  /** The accuracy of the fix that `sketch` came from. */
  accuracyM: number | null;
  /** Null until the form opens. */
  form: DraftForm | null;
  addedAttachments: AttachmentContent[];
  /** Stored and added attachments alike. Their files stay until the draft ends. */
  removedAttachmentIds: string[];
}

export function setDraftText(draft: Draft, fieldId: string, text: string): Draft {
  const { form } = draft;
  if (form === null) throw new TypeError('draft.form must be open, received null');
  return { ...draft, form: { ...form, texts: { ...form.texts, [fieldId]: text } } };
}

export function addDraftAttachment(draft: Draft, attachment: AttachmentContent): Draft {
  return { ...draft, addedAttachments: [...draft.addedAttachments, attachment] };
}

export function removeDraftAttachment(draft: Draft, attachmentId: string): Draft {
  return { ...draft, removedAttachmentIds: [...draft.removedAttachmentIds, attachmentId] };
}

/** Returns the attachments that the feature has once the draft is committed. */
export function listDraftAttachments(
  draft: Draft,
  storedAttachments: readonly AttachmentContent[],
): AttachmentContent[] {
  return [...storedAttachments, ...draft.addedAttachments].filter(
    ({ id }) => !draft.removedAttachmentIds.includes(id),
  );
}

function isFieldEdited({ initialTexts, texts }: DraftForm, fieldId: string): boolean {
  return (texts[fieldId] ?? '') !== (initialTexts[fieldId] ?? '');
}

/** Returns whether discarding the draft would lose anything. Prefills alone are not work. */
export function hasDraftWork(draft: Draft): boolean {
  const { sketch, form } = draft;
  const hasVertices = sketch !== null && sketch.parts.flat().some((path) => path.length > 0);
  const hasEdits = form !== null && Object.keys(form.texts).some((id) => isFieldEdited(form, id));
  const hasAttachmentChanges =
    draft.addedAttachments.length + draft.removedAttachmentIds.length > 0;
  return hasVertices || hasEdits || hasAttachmentChanges;
}

/**
 * Returns the feature's values after saving `form`, or throws `invalidInput`. A field that the user
 * did not edit keeps its stored value exactly, even one that changed while the draft was open.
 */
export function applyForm(
  form: DraftForm,
  fields: readonly Field[],
  stored: Pick<FeatureContent, 'attributes' | 'isFormSaved'>,
): Attributes {
  const writtenFields = fields.filter(
    ({ id }) => isFieldEdited(form, id) || (!stored.isFormSaved && !(id in stored.attributes)),
  );
  const { attributes, problems } = parseForm(writtenFields, form.texts);
  if (Object.keys(problems).length > 0) {
    throw new AppError({ code: 'invalidInput' }, `form has problems: ${JSON.stringify(problems)}`);
  }
  const keptValues = { ...stored.attributes };
  for (const { id } of writtenFields) delete keptValues[id];
  return { ...keptValues, ...attributes };
}
