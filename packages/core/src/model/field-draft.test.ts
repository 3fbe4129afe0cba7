import { createField } from '../../testing/factories.ts';
import { parseFieldDraft, toFieldDraft } from './field-draft.ts';

const GOOD = { id: 'good', label: 'Good' };

const createDraft = (overrides) => ({ ...toFieldDraft(createField()), ...overrides });

test('returns an unchanged draft as the field it came from', () => {
  const field = createField({ type: 'number', prefill: { kind: 'value', value: 0 } });

  expect(parseFieldDraft(toFieldDraft(field), [field])).toMatchObject({ field, isValid: true });
});

test('refuses the label of another field, whatever its case', () => {
  const result = parseFieldDraft(createDraft({ id: 'new', label: 'NAME ' }), [createField()]);

  expect(result).toMatchObject({ labelProblem: 'duplicate', isValid: false });
});

test('leaves out a new choice that is blank', () => {
  const draft = createDraft({ type: 'choice', choices: [GOOD, { id: 'new', label: ' ' }] });

  expect(parseFieldDraft(draft, []).field.choices).toEqual([GOOD]);
});

test('refuses to blank a stored choice', () => {
  const field = createField({ type: 'choice', choices: [GOOD] });
  const draft = { ...toFieldDraft(field), choices: [{ id: 'good', label: '' }] };

  expect(parseFieldDraft(draft, [field])).toMatchObject({
    choiceProblems: { good: 'empty' },
    isValid: false,
  });
});

test('refuses a choice field without choices', () => {
  expect(parseFieldDraft(createDraft({ type: 'choice' }), [])).toMatchObject({
    isChoiceMissing: true,
    isValid: false,
  });
});

test('leaves out the choices and the prefill of a type that was not kept', () => {
  const draft = createDraft({ type: 'text', choices: [GOOD], prefillKind: 'today' });

  expect(parseFieldDraft(draft, []).field).toEqual(createField());
});

test('reads a default number with a decimal comma', () => {
  const draft = createDraft({
    type: 'number',
    prefillKind: 'value',
    defaultTexts: { number: '1,5' },
  });

  expect(parseFieldDraft(draft, []).field.prefill).toEqual({ kind: 'value', value: 1.5 });
});

test('refuses an empty default value', () => {
  expect(parseFieldDraft(createDraft({ prefillKind: 'value' }), [])).toMatchObject({
    defaultValueProblem: { reason: 'missing' },
    isValid: false,
  });
});
