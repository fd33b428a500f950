import { z } from 'zod';

import { LONG_RUNNING_OPTIONS } from '../runtime/runtimeOptions.js';
import { deleteAccount } from './deleteAccount.js';

export const deletionCallables = {
  deleteAccount: {
    schema: z.object({}),
    handler: deleteAccount,
    runtimeOptions: LONG_RUNNING_OPTIONS,
  },
};
