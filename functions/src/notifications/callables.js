import { z } from 'zod';

import { registerDeviceToken, unregisterDeviceToken } from './deviceTokens.js';

/** Matches FCM and APNs tokens. An APNs token becomes a segment of the request path. */
const deviceTokenSchema = z.string().regex(/^[\w:-]{1,1024}$/);

export const notificationCallables = {
  registerDeviceToken: {
    schema: z.object({ token: deviceTokenSchema, platform: z.enum(['ios', 'android']) }),
    handler: registerDeviceToken,
  },
  unregisterDeviceToken: {
    schema: z.object({ token: deviceTokenSchema }),
    handler: unregisterDeviceToken,
  },
};
