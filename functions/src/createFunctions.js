import { onInit } from 'firebase-functions/core';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';

import { CALLABLE_GROUPS } from './callableGroups.js';
import { FUNCTIONS_REGION } from './domain/region.js';
import { invokeCallable } from './runtime/invokeCallable.js';
import { MAX_INSTANCE_COUNT, RUNTIME_OPTIONS } from './runtime/runtimeOptions.js';

/** Returns the last `X-Forwarded-For` entry. Google's front end appends it; a client can forge the others. */
function getClientAddress(httpRequest) {
  return httpRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? null;
}

/**
 * Returns every Cloud Function by name. `createAdapters` runs once per instance, when `secrets`
 * are readable, and resolves to `{ db, auth, settings, mailSender, pushSender }`.
 */
export function createFunctions({ createAdapters, secrets = [] }) {
  const baseOptions = { region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT, secrets };
  let adaptersPromise;
  let adapters;
  let httpApp;
  onInit(async () => {
    // Each of several concurrent first requests runs this callback.
    adaptersPromise ??= createAdapters();
    adapters = await adaptersPromise;
  });

  function createContext() {
    return { ...adapters, now: new Date(), userId: null, clientAddress: null };
  }

  function createCallable(name, loadDefinitions) {
    return onCall({ ...baseOptions, ...RUNTIME_OPTIONS[name] }, async (request) => {
      const { [name]: definition } = await loadDefinitions();
      const context = {
        ...createContext(),
        userId: request.auth?.uid ?? null,
        clientAddress: getClientAddress(request.rawRequest),
      };
      return invokeCallable(definition, context, request.data);
    });
  }

  return {
    ...Object.fromEntries(
      CALLABLE_GROUPS.flatMap(({ names, loadDefinitions }) =>
        names.map((name) => [name, createCallable(name, loadDefinitions)]),
      ),
    ),

    handleHttpRequest: onRequest({ ...baseOptions, memory: '1GiB' }, async (request, response) => {
      const { createHttpApp } = await import('./web/createHttpApp.js');
      httpApp ??= createHttpApp(createContext);
      httpApp(request, response);
    }),

    handleMessageCreated: onDocumentCreated(
      { ...baseOptions, document: 'threads/{threadId}/messages/{messageId}', retry: true },
      async (event) => {
        const { recordMessage } = await import('./threads/recordMessage.js');
        await recordMessage(createContext(), event.params);
      },
    ),
  };
}
