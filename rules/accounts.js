import * as yup from 'yup';

import { emailAddress, line, typedCode } from './fields.js';
import { LIMITS, SIGN_IN } from './limits.js';

const displayName = line('Name', LIMITS.displayNameLength).required('Enter your name.');

const CODE_HINT = `Enter the ${SIGN_IN.codeDigits}-digit code.`;
const CODE_SHAPE = new RegExp(`^(\\d{${SIGN_IN.codeDigits}}|\\d{${SIGN_IN.longCodeDigits}})$`);
const code = typedCode(CODE_SHAPE, CODE_HINT);

export const codeRequestSchema = yup.object({ email: emailAddress() });
export const codeCheckSchema = yup.object({ email: emailAddress(), code });
export const guestSchema = yup.object({ email: emailAddress(), displayName });
export const profileSchema = yup.object({ displayName });
