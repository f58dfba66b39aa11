import { z } from 'zod';
import { MAX_CODE_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../config/limits';
import { isSecureServerUrl, parseServerUrl } from './serverUrl';
import { createNameSchema } from './textSchemas';

export const EMAIL_PATTERN = /^[^\s@<>]+@[^\s@<>]+\.[^\s@<>]+$/;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Enter an email like name@example.com');

const passwordSchema = z.string().min(1, 'Enter your password');

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine(
    password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'This password is too long. Choose a shorter one',
  );

const mailedCodeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the code from the email')
  .max(MAX_CODE_LENGTH, 'Enter only the code, like ABCDE-23456');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const registrationSchema = z.object({
  displayName: createNameSchema('Enter your name'),
  email: emailSchema,
  password: newPasswordSchema,
});

export const inviteLookupSchema = z.object({ email: emailSchema, code: mailedCodeSchema });

export const inviteAcceptanceSchema = z.object({ code: mailedCodeSchema });

export const orgCreationSchema = z.object({
  name: createNameSchema('Enter a name for your organisation'),
});

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const firstPasswordSchema = passwordChangeSchema.extend({ currentPassword: z.string() });

export const serverAddressSchema = z.object({
  address: z
    .string()
    .transform(parseServerUrl)
    .pipe(
      z
        .string('Enter an address like shifts.example.com')
        .refine(isSecureServerUrl, 'Use an https:// address, so that your password stays private'),
    ),
});
