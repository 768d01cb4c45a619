import type {ActivityType} from '../domain/activityType';

export type ColorName =
  | ActivityType
  | 'background'
  | 'surface'
  | 'fill'
  | 'selectedSegment'
  | 'separator'
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'accentBackground'
  | 'onAccent'
  | 'destructive'
  | 'notice'
  | 'noticeBackground'
  | 'toastBackground'
  | 'toastText'
  | 'toastAction';

export type Colors = Record<ColorName, string>;

export const LIGHT_COLORS: Colors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E6E6EB',
  selectedSegment: '#FFFFFF',
  separator: '#D4D4D9',
  text: '#111114',
  secondaryText: '#66666D',
  accent: '#0B7A5C',
  accentBackground: '#E6F2EE',
  onAccent: '#FFFFFF',
  destructive: '#C9251C',
  notice: '#7D5200',
  noticeBackground: '#FFF1D6',
  toastBackground: '#222226',
  toastText: '#F5F5F7',
  toastAction: '#3DD6A3',
  running: '#C8480D',
  strength: '#5B4BDB',
  mobility: '#087C8C',
  walking: '#3E7D1F',
  cycling: '#1769D6',
  dance: '#C22777',
  hiit: '#96690A',
  other: '#5A6A80',
};

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2F2F33',
  selectedSegment: '#5A5A60',
  separator: '#38383C',
  text: '#F5F5F7',
  secondaryText: '#A1A1A8',
  accent: '#3DD6A3',
  accentBackground: '#1F332D',
  onAccent: '#000000',
  destructive: '#FF6B61',
  notice: '#F2C14E',
  noticeBackground: '#33270F',
  toastBackground: '#3A3A3F',
  toastText: '#F5F5F7',
  toastAction: '#3DD6A3',
  running: '#FF8F57',
  strength: '#A79DFF',
  mobility: '#45CFE0',
  walking: '#86D15C',
  cycling: '#6CAEFF',
  dance: '#FF7DB8',
  hiit: '#F2C14E',
  other: '#A9B8CC',
};

/** The opacity of icon tiles and of the unfilled part of bars and rings. */
export const TINT_OPACITY = 0.16;

/** Appends `TINT_OPACITY` to a `#RRGGBB` color. */
export function getTintColor(color: string): string {
  return color + Math.round(TINT_OPACITY * 255).toString(16);
}
