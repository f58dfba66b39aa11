import { Lock } from 'react-native-feather/icons/Lock';
import { User } from 'react-native-feather/icons/User';
import { MIN_PASSWORD_LENGTH } from '../../config/limits';
import type { TextFieldProps } from '../ui/TextField';

export const NAME_FIELD = {
  label: 'Your name',
  icon: User,
  autoComplete: 'name',
  autoCapitalize: 'words',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextFieldProps;

export const PASSWORD_FIELD = {
  label: 'Password',
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} satisfies TextFieldProps;

export const INVITE_CODE_ERROR_FIELDS = {
  invite_invalid: 'code',
  invite_expired: 'code',
  invite_used: 'code',
  invite_revoked: 'code',
} as const;
