import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail')
  .regex(/^\S+@\S+\.\S+$/, 'This is not an e-mail address');

export const currentPasswordSchema = z.string().min(1, 'Enter your password');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const resetCodeSchema = z
  .string()
  .transform(code => code.replace(/\s/g, ''))
  .refine(code => /^\d{6}$/.test(code), 'The code has 6 digits');

/** Turns ` Stock.example.com/ ` into `https://stock.example.com`. */
export const serverUrlSchema = z
  .string()
  .trim()
  .min(1, 'Enter the address')
  .transform(text => (text.includes('://') ? text : `https://${text}`))
  // The address is part of the key of stored data, so its spellings must not differ.
  .transform(url =>
    url.replace(/^\w+:\/\/[^/]+/, origin => origin.toLowerCase()).replace(/\/+$/, ''),
  )
  .refine(url => /^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(url), 'This is not a web address');
