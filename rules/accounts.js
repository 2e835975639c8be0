import * as yup from 'yup';

import { emailAddress, line, onText } from './fields.js';
import { LIMITS, SIGN_IN } from './limits.js';

const displayName = line('Name', LIMITS.displayNameLength).required('Enter your name.');

const CODE_HINT = `Enter the ${SIGN_IN.codeDigits}-digit code.`;
const code = yup
  .string()
  .transform(onText((value) => value.normalize('NFKC').replace(/[\s-]/g, '')))
  .matches(new RegExp(`^\\d{${SIGN_IN.codeDigits}}$`), CODE_HINT)
  .required(CODE_HINT);

export const codeRequestSchema = yup.object({ email: emailAddress() });
export const codeCheckSchema = yup.object({ email: emailAddress(), code });
export const guestSchema = yup.object({ email: emailAddress(), displayName });
export const profileSchema = yup.object({ displayName });
