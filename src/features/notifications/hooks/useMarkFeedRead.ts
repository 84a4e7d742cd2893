import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';

/**
 * Marks the feed read while the screen is in front. Returns the ids of the entries that were
 * unread during this visit, which stay highlighted until it ends.
 */
export function useMarkFeedRead(): ReadonlySet<string> {
  const { activityFeed } = useWorkspace();
  const { entries, unreadCount } = useAppSelector((state) => state.activityFeed);
  const isFocused = useIsFocused();
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(new Set());

  const newUnreadIds = (entries ?? [])
    .filter((entry) => entry.isUnread && !unreadIds.has(entry.id))
    .map((entry) => entry.id);
  if (newUnreadIds.length > 0) setUnreadIds(new Set([...unreadIds, ...newUnreadIds]));

  useEffect(() => {
    if (isFocused && unreadCount > 0) void activityFeed.markRead();
  }, [activityFeed, isFocused, unreadCount]);

  return unreadIds;
}
