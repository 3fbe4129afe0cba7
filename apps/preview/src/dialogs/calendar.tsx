import { showDialog } from './dialog-store.ts';

/** Dates are `YYYY-MM-DD`. Resolves to null when the user cancels or `signal` aborts. */
export function showCalendar(initialDate: string, signal: AbortSignal): Promise<string | null> {
  return showDialog<string>({ title: 'Choose a date', variant: 'alert', signal }, (close) => (
    <form action={(values) => close(String(values.get('date')))}>
      <input type="date" name="date" aria-label="Date" defaultValue={initialDate} required />
      <button className="primary">OK</button>
      <button type="button" onClick={() => close(null)}>
        Cancel
      </button>
    </form>
  ));
}
