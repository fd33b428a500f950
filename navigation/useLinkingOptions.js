import { documentIdSchema } from '@porchling/functions/domain/commonSchemas';
import { buildAppUrl, buildSharePath, SIGN_IN_PATH } from '@porchling/functions/domain/links';
import { emailSchema, signInCodeSchema } from '@porchling/functions/domain/signInSchema';
import { CommonActions, getStateFromPath } from '@react-navigation/native';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { z } from 'zod';

import { useAdapters } from '../contexts/AdaptersContext';
import { useSessionStore } from '../stores/sessionStore';

const PATH_CONFIG = { screens: { ItemDetail: buildSharePath(':slug'), SignInCode: SIGN_IN_PATH } };

/** Any app can open a link, so a screen receives only these validated params. */
const PARAM_SCHEMAS = {
  ItemDetail: z.object({ slug: documentIdSchema }),
  SignInCode: z.object({ email: emailSchema, code: signInCodeSchema.optional().catch(undefined) }),
};

/** Returns the stack that `path` opens, or undefined for an unknown or malformed `path`. */
function parseLinkPath(path) {
  const route = getStateFromPath(path, PATH_CONFIG)?.routes[0];
  const params = route && PARAM_SCHEMAS[route.name].safeParse(route.params).data;
  return params && { routes: [{ name: 'Tabs' }, { name: route.name, params }] };
}

/** In a running app, a link opens above the current screen, except that it replaces Welcome. */
function buildLinkAction(state) {
  if (!useSessionStore.getState().hasSeenWelcome) return CommonActions.reset(state);
  const { name, params } = state.routes.at(-1);
  return CommonActions.navigate(name, params);
}

export function useLinkingOptions() {
  const { publicBaseUrl } = useAdapters().settings;
  return useMemo(
    () => ({
      prefixes: [publicBaseUrl, buildAppUrl('/')],
      // The default has a 150 ms timeout, which drops the link on a slow cold start.
      getInitialURL: () => Linking.getInitialURL(),
      getStateFromPath: parseLinkPath,
      getActionFromState: buildLinkAction,
    }),
    [publicBaseUrl],
  );
}
