import { z } from 'zod';

import { documentIdSchema } from '../domain/commonSchemas.js';
import { requestSchema } from '../domain/requestSchema.js';
import { pageCursorSchema } from '../runtime/pagination.js';
import { cancelRequest } from './cancelRequest.js';
import { chooseRecipient } from './chooseRecipient.js';
import { createRequest } from './createRequest.js';
import { listItemRequests } from './listItemRequests.js';

/** A request id joins two document ids, so it can be twice as long as one. */
const requestIdSchema = z.object({ requestId: z.string().regex(/^[A-Za-z0-9][\w-]{0,399}$/) });

export const requestCallables = {
  createRequest: { schema: requestSchema, handler: createRequest },
  cancelRequest: { schema: requestIdSchema, handler: cancelRequest },
  chooseRecipient: { schema: requestIdSchema, handler: chooseRecipient },
  listItemRequests: {
    schema: z.object({ itemId: documentIdSchema, cursor: pageCursorSchema.nullish() }),
    handler: listItemRequests,
  },
};
