import { useAppSelector } from './useWorkspace';

/** Why the activity feed is not up to date. It refreshes only after a successful sync cycle. */
export function useFeedErrorMessage(): string | undefined {
  return useAppSelector(
    ({ activityFeed, syncStatus }) => activityFeed.errorMessage ?? syncStatus.failure?.message,
  );
}
