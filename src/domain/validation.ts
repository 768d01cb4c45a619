import type {z} from 'zod';

/** Returns the top-level keys of `input` that `schema` rejects. */
export function listInvalidFields(schema: z.ZodType, input: object): string[] {
  return schema.safeParse(input).error?.issues.map(issue => String(issue.path[0])) ?? [];
}
