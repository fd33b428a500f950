import { z } from 'zod';

import { documentIdSchema } from './commonSchemas.js';
import { createTextSchema } from './textSchemas.js';

export const REPORT_REASON_LABELS = {
  unkind: 'Unkind or threatening',
  unsafe_item: 'Unsafe or recalled item',
  selling: 'Selling or asking for money',
  spam: 'Spam or a scam',
  other: 'Something else',
};

/** Payload of `createReport`. `threadId` is the chat that the report was made from, if any. */
export const reportSchema = z.object({
  reportId: documentIdSchema,
  targetType: z.enum(['item', 'user', 'message']),
  targetId: documentIdSchema,
  threadId: documentIdSchema.nullish(),
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), 'Please choose a reason.'),
  comment: createTextSchema('reportComment'),
  shouldBlock: z.boolean().nullish(),
});
