import { showDialog } from './dialog-store.ts';

const ANSWER_LABELS = { granted: 'Allow', approximate: 'Approximate only', denied: 'Don’t allow' };

const pendingPrompts = new Map<string, Promise<unknown>>();

/** Resolves to null when dismissed. Concurrent requests for one subject share a prompt. */
export function showPermissionPrompt<Answer extends keyof typeof ANSWER_LABELS>(
  subject: 'location' | 'camera' | 'microphone',
  answers: Answer[],
): Promise<Answer | null> {
  const title = `Allow Offline Mapper to use your ${subject}?`;
  const prompt =
    pendingPrompts.get(subject) ??
    showDialog<Answer>({ title, variant: 'alert' }, (close) =>
      answers.map((answer) => (
        <button key={answer} onClick={() => close(answer)}>
          {ANSWER_LABELS[answer]}
        </button>
      )),
    ).finally(() => pendingPrompts.delete(subject));
  pendingPrompts.set(subject, prompt);
  return prompt as Promise<Answer | null>;
}
