import { z } from 'zod';

import type { PickList } from '@app/api/generated';

import { MAX_KARAT, MIN_KARAT } from './items/metals';

export const storeSchema = z.object({
  name: z.string().trim().min(1, 'Enter the store’s name').max(80, 'Use at most 80 characters'),
  currencyNote: z.string().trim().max(40, 'Use at most 40 characters'),
});

export const inviteCodeSchema = z
  .string()
  .transform(code => code.replace(/\s/g, ''))
  .refine(code => code.length === 6, 'An invite code has 6 characters');

/** The metal that cannot be removed from its pick list. */
export const REQUIRED_METAL = 'Gold';

const pickListTextSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(40, 'Use at most 40 characters');

const karatTextSchema = z
  .string()
  .transform(text => Number(text.replace(/k\s*$/i, '')))
  .refine(
    karat => Number.isInteger(karat) && karat >= MIN_KARAT && karat <= MAX_KARAT,
    `A karat is a whole number from ${MIN_KARAT} to ${MAX_KARAT}`,
  )
  .transform(String);

export function createPickListValueSchema(
  kind: PickList['kind'],
  values: string[],
): z.ZodType<string, string> {
  const schema: z.ZodType<string, string> = kind === 'karat' ? karatTextSchema : pickListTextSchema;
  return schema.refine(
    newValue => values.every(value => value.toLowerCase() !== newValue.toLowerCase()),
    'This is already in the list',
  );
}
