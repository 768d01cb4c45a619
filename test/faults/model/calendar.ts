// Date arithmetic for the model. It shares no code with src/domain or dayjs.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getDate(epochMs: number): string {
  return formatUtcDate(epochMs - new Date(epochMs).getTimezoneOffset() * MINUTE_MS);
}

export function getMidnightMs(date: string): number {
  return Date.parse(`${date}T00:00`);
}

export function shiftDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getWeekStartDate(date: string, weekStartDay: number): string {
  return shiftDate(date, -((new Date(date).getUTCDay() - weekStartDay + 7) % 7));
}
