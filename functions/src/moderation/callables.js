import { z } from 'zod';

import { documentIdSchema } from '../domain/commonSchemas.js';
import { reportSchema } from '../domain/reportSchema.js';
import { pageCursorSchema } from '../runtime/pagination.js';
import { blockUser, unblockUser } from './blocks.js';
import { createReport } from './createReport.js';
import { listReports, REPORT_ORDERS } from './listReports.js';
import { moderateReport, MODERATION_ACTIONS } from './moderateReport.js';

const userIdSchema = z.object({ userId: documentIdSchema });

const reportQueueSchema = z.object({
  status: z.enum(Object.keys(REPORT_ORDERS)),
  cursor: pageCursorSchema.nullish(),
});

const moderationSchema = z.object({
  reportId: documentIdSchema,
  action: z.enum(Object.keys(MODERATION_ACTIONS)),
});

export const moderationCallables = {
  blockUser: { schema: userIdSchema, handler: blockUser },
  unblockUser: { schema: userIdSchema, handler: unblockUser },
  createReport: { schema: reportSchema, handler: createReport },
  listReports: { schema: reportQueueSchema, handler: listReports },
  moderateReport: { schema: moderationSchema, handler: moderateReport },
};
