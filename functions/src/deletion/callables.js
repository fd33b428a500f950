import { z } from 'zod';

import { deleteAccount } from './deleteAccount.js';

export const deletionCallables = {
  deleteAccount: { schema: z.object({}), handler: deleteAccount },
};
