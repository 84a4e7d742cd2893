/** Each `segment` is a route file in `src/app/(app)/events/[eventId]/(detail)/`. */
export const EVENT_TABS = [
  { segment: '', label: 'Overview' },
  { segment: 'running-order', label: 'Running order' },
  { segment: 'music', label: 'Music' },
  { segment: 'equipment', label: 'Equipment' },
  { segment: 'files', label: 'Files' },
  { segment: 'share', label: 'Share' },
];
