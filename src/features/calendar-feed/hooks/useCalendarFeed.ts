import { useCallback, useEffect, useState } from 'react';
import { useSignedInSession } from '@/hooks/useSession';
import {
  createCalendarFeed,
  getCalendarFeedStatus,
  revokeCalendarFeed,
} from '@/services/api/generated';

export interface CalendarFeed {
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
    getCalendarFeedStatus({ client }).then(({ data }) => {
      setFeed(data);
      setError(undefined);
    }, setError);
  }, [client]);
  useEffect(loadFeed, [loadFeed]);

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
    loadFeed,
    createLink: () => saveFeed(createCalendarFeed({ client }).then(({ data }) => data)),
    revokeLink: () => saveFeed(revokeCalendarFeed({ client }).then(() => ({ createdAt: null }))),
  };
}
