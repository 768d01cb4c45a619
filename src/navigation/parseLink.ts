import {getStateFromPath} from '@react-navigation/native';
import {z} from 'zod';
import {activitySchema} from '../domain/activity';
import {normalizeLabel} from '../domain/activityType';
import {parseWholeNumber} from '../domain/typedInput';
import type {RootRoutes} from './routes';

const SCHEME_PREFIX = /^flexiblefitness:\/*/i;
const INVALID_LINK_NOTICE = 'That link has a type or duration we can’t use, so here is your usual form.';

const logParamsSchema = z.strictObject({
  type: z.string().transform(normalizeLabel).pipe(activitySchema.shape.type).optional(),
  minutes: z.string().transform(parseWholeNumber).pipe(activitySchema.shape.durationMin).optional(),
});

type LinkTarget = {screen: 'Today'} | {screen: 'LogActivity'; params: RootRoutes['LogActivity']};

/** Parses a `flexiblefitness://` URL. Every path other than `log` leads to Today. */
export function parseLink(url: string): LinkTarget {
  const route = getStateFromPath(url.replace(SCHEME_PREFIX, ''))?.routes[0];
  if (route?.name.toLowerCase() !== 'log') return {screen: 'Today'};

  const {data} = logParamsSchema.safeParse(route.params ?? {});
  const params = data ? {type: data.type, durationMin: data.minutes} : {notice: INVALID_LINK_NOTICE};
  return {screen: 'LogActivity', params};
}
