import { useCallback, useEffect, useState } from 'react';
import { useSignedInSession } from '@/hooks/useSession';
import {
  createCalendarFeed,
  getCalendarFeedStatus,
  revokeCalendarFeed,
} from '@/services/api/generated';

interface CalendarFeed {
  /** Null while the feed is off. */
  createdAt: string | null;
  /** Known only just after the link was created. */
  url?: string;
}

export function useCalendarFeed() {
  const { client } = useSignedInSession();
  const [feed, setFeed] = useState<CalendarFeed>();
  const [error, setError] = useState<unknown>();
  const [isSaving, setIsSaving] = useState(false);

  const loadFeed = useCallback(() => {
    getCalendarFeedStatus({ client }).then(({ data }) => setFeed(data), setError);
  }, [client]);
  useEffect(loadFeed, [loadFeed]);

  function retryLoad(): void {
    setError(undefined);
    loadFeed();
  }

  async function saveFeed(request: Promise<CalendarFeed>): Promise<void> {
    setIsSaving(true);
    setError(undefined);
    await request.then(setFeed, setError);
    setIsSaving(false);
  }

  return {
    feed,
    error,
    isSaving,
    retryLoad,
    createLink: () => saveFeed(createCalendarFeed({ client }).then(({ data }) => data)),
    revokeLink: () => saveFeed(revokeCalendarFeed({ client }).then(() => ({ createdAt: null }))),
  };
}
