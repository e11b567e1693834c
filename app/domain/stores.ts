import { z } from 'zod';

export const storeSchema = z.object({
  name: z.string().trim().min(1, 'Enter the store’s name').max(80, 'Use at most 80 characters'),
  currencyNote: z.string().trim().max(40, 'Use at most 40 characters'),
});
