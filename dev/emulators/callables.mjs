import { accountCallables } from '../../functions/src/accounts/callables.js';
import { alertCallables } from '../../functions/src/alerts/callables.js';
import { browseCallables } from '../../functions/src/browse/callables.js';
import { deletionCallables } from '../../functions/src/deletion/callables.js';
import { itemCallables } from '../../functions/src/items/callables.js';
import { locationCallables } from '../../functions/src/locations/callables.js';
import { moderationCallables } from '../../functions/src/moderation/callables.js';
import { notificationCallables } from '../../functions/src/notifications/callables.js';
import { requestCallables } from '../../functions/src/requests/callables.js';
import { sharingCallables } from '../../functions/src/sharing/callables.js';
import { suggestionCallables } from '../../functions/src/suggestions/callables.js';
import { threadCallables } from '../../functions/src/threads/callables.js';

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
