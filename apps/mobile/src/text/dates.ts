const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** Returns "today", "yesterday", "8 Jan" or, in another year, "8 Jan 2026". */
export function formatRecentDay(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const today = new Date(nowMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'today';
  if (date.toDateString() === yesterday.toDateString()) return 'yesterday';
  return (date.getFullYear() === today.getFullYear() ? dayFormat : dateFormat).format(date);
}

/** Returns "10 Jan 2027". */
export function formatDate(timeMs: number): string {
  return dateFormat.format(timeMs);
}

/** Returns "10 Jan 2027, 09:12". */
export function formatDateTime(timeMs: number): string {
  return `${formatDate(timeMs)}, ${timeFormat.format(timeMs)}`;
}

/** Returns "0:42", "24:18" or "1:26:05". */
export function formatDuration(durationS: number): string {
  const wholeSeconds = Math.floor(durationS);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
