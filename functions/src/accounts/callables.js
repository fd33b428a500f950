import { z } from 'zod';

import { profileSchema } from '../domain/profileSchema.js';
import { emailSchema, signInCodeSchema } from '../domain/signInSchema.js';
import { saveProfile } from './saveProfile.js';
import { sendSignInCode } from './sendSignInCode.js';
import { verifySignInCode } from './verifySignInCode.js';

export const accountCallables = {
  sendSignInCode: {
    schema: z.object({ email: emailSchema }),
    handler: sendSignInCode,
    allowsGuests: true,
  },
  verifySignInCode: {
    schema: z.object({ email: emailSchema, code: signInCodeSchema }),
    handler: verifySignInCode,
    allowsGuests: true,
  },
  saveProfile: { schema: profileSchema, handler: saveProfile },
};
