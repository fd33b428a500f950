import { z } from 'zod';

import { searchSchema } from '../browse/searchSchema.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { createTextSchema } from '../domain/textSchemas.js';
import { createAlert, deleteAlert } from './manageAlerts.js';

export const alertCallables = {
  createAlert: {
    schema: searchSchema.extend({ locationName: createTextSchema('locationName') }),
    handler: createAlert,
  },
  deleteAlert: { schema: z.object({ alertId: documentIdSchema }), handler: deleteAlert },
};
