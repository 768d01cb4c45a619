import Papa from 'papaparse';
import type {Activity} from '../domain/activity';
import {MS_PER_MINUTE} from '../domain/localDate';
import {BYTE_ORDER_MARK} from '../domain/utf8';
import {formatCredit} from './numberText';

/** `goalName` and `credit` are null for an Unassigned activity. */
export interface CsvEntry {
  activity: Activity;
  goalName: string | null;
  credit: number | null;
}

const HEADER = ['Start', 'UTC offset', 'Type', 'Label', 'Minutes', 'Goal', 'Credit', 'Source', 'Note'];

// papaparse's default pattern misses text with a line break, leading spaces and the full-width signs.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

function formatLine(cells: (string | number | null)[]): string {
  return `${Papa.unparse([cells], {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

// Spreadsheets parse this form as a date, but not ISO 8601 with an offset.
function formatLocalStart(startAt: number, offsetMin: number): string {
  const isoText = new Date(startAt + offsetMin * MS_PER_MINUTE).toISOString();
  return isoText.slice(0, 'YYYY-MM-DD HH:mm'.length).replace('T', ' ');
}

// Without the prefix, a spreadsheet would parse the sign as the start of a formula.
function formatUtcOffset(offsetMin: number): string {
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, '0');
  return `UTC${offsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function formatCsvLine({activity, goalName, credit}: CsvEntry): string {
  const offsetMin = -new Date(activity.startAt).getTimezoneOffset();
  return formatLine([
    formatLocalStart(activity.startAt, offsetMin),
    formatUtcOffset(offsetMin),
    activity.type,
    activity.customLabel,
    activity.durationMin,
    goalName,
    credit === null ? null : formatCredit(credit),
    activity.source,
    activity.note,
  ]);
}

/** Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark. */
export function formatCsvFile(lines: string[]): string {
  return BYTE_ORDER_MARK + formatLine(HEADER) + lines.join('');
}
