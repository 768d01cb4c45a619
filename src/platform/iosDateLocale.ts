import {Settings} from 'react-native';
import {z} from 'zod';
import type {DateLocale} from '../services/DateLocale';

/** SceneDelegate.swift provides both values, because Hermes ignores the Region and 24-Hour Time settings. */
export function readDateLocale(): DateLocale {
  return {
    languageTag: z.string().parse(Settings.get('dateLocale')),
    hourCycle: z.enum(['h12', 'h23']).parse(Settings.get('hourCycle')),
  };
}
