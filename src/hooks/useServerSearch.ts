import { useEffect, useEffectEvent, useState } from 'react';
import { useAppSelector } from './useWorkspace';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;
const NO_RESULTS: never[] = [];

export interface ServerSearch<Result> {
  /** `idle` while the query is too short. */
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** While loading, the results of the previous query. */
  results: Result[];
  retry: () => void;
}

interface Reply<Result> {
  query: string;
  status: 'loaded' | 'failed';
  results: Result[];
}

/** Searches as the user types. A newer query aborts the older one and discards its reply. */
export function useServerSearch<Result>(
  typedQuery: string,
  fetchResults: (query: string, signal: AbortSignal) => Promise<Result[]>,
): ServerSearch<Result> {
  const query = typedQuery.trim();
  const isIdle = query.length < MIN_QUERY_LENGTH;
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const [reply, setReply] = useState<Reply<Result>>();
  const [attemptCount, setAttemptCount] = useState(0);
  const fetchLatest = useEffectEvent(fetchResults);
  if (isIdle && reply) setReply(undefined);

  useEffect(() => {
    if (isIdle || !isOnline) return;
    const controller = new AbortController();
    const acceptReply = (status: Reply<Result>['status'], results: Result[]) => {
      if (!controller.signal.aborted) setReply({ query, status, results });
    };
    const timer = setTimeout(() => {
      fetchLatest(query, controller.signal).then(
        (results) => acceptReply('loaded', results),
        () => acceptReply('failed', NO_RESULTS),
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [query, isIdle, isOnline, attemptCount]);

  function retrySearch() {
    setReply(undefined);
    setAttemptCount(attemptCount + 1);
  }

  if (isIdle) return { status: 'idle', results: NO_RESULTS, retry: retrySearch };
  if (!isOnline) return { status: 'failed', results: NO_RESULTS, retry: retrySearch };
  const status = reply?.query === query ? reply.status : 'loading';
  return { status, results: reply?.results ?? NO_RESULTS, retry: retrySearch };
}
