import { accountCallables } from './accounts/callables.js';
import { alertCallables } from './alerts/callables.js';
import { browseCallables } from './browse/callables.js';
import { deletionCallables } from './deletion/callables.js';
import { itemCallables } from './items/callables.js';
import { locationCallables } from './locations/callables.js';
import { moderationCallables } from './moderation/callables.js';
import { notificationCallables } from './notifications/callables.js';
import { requestCallables } from './requests/callables.js';
import { sharingCallables } from './sharing/callables.js';
import { suggestionCallables } from './suggestions/callables.js';
import { threadCallables } from './threads/callables.js';

/**
 * Every callable by name, as `{ schema, handler, allowsGuests? }`, for in-process calls. It imports
 * every area, so the deployed functions use `CALLABLE_GROUPS` instead.
 */
export const CALLABLES = {
  ...accountCallables,
  ...alertCallables,
  ...browseCallables,
  ...deletionCallables,
  ...itemCallables,
  ...locationCallables,
  ...moderationCallables,
  ...notificationCallables,
  ...requestCallables,
  ...sharingCallables,
  ...suggestionCallables,
  ...threadCallables,
};
