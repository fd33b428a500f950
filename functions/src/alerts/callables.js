import { z } from 'zod';

import { searchSchema } from '../browse/searchSchema.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { createAlert, deleteAlert } from './manageAlerts.js';

const MAX_LOCATION_NAME_LENGTH = 120;

export const alertCallables = {
  createAlert: {
    schema: searchSchema.extend({
      locationName: z.string().trim().min(1).max(MAX_LOCATION_NAME_LENGTH),
    }),
    handler: createAlert,
  },
  deleteAlert: { schema: z.object({ alertId: documentIdSchema }), handler: deleteAlert },
};
