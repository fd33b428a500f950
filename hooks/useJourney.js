import { useCallableQuery } from './useCallable';

/** Queries a journey that the user's family is part of. */
export function useJourney(journeyId) {
  return useCallableQuery(
    'getJourney',
    { journeyId },
    { staleTime: 0, select: (data) => data.journey },
  );
}
