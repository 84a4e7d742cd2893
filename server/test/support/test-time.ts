/** Returns the ISO timestamp `minuteCount` minutes from now; a negative count is in the past. */
export function getTimestampFromNow(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}
