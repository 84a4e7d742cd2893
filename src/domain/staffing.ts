import { createSelector } from '@reduxjs/toolkit';
import type { EventRecord, MembershipRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { sortByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';

// `assignedUserIds` can still hold a former member, so these functions start from the members.

export const selectMembers = createSelector(
  [(state: RootState) => selectRecords(state, 'membership')],
  (members) => sortByKey(members, (member) => normaliseText(member.displayName)),
);

/** A one-person organisation sees nothing about who works an event. */
export function selectIsTeam(state: RootState): boolean {
  return selectMembers(state).length > 1;
}

export function isAssignedTo(event: Pick<EventRecord, 'assignedUserIds'>, userId: string): boolean {
  return event.assignedUserIds.includes(userId);
}

export function findAssignedMembers(
  members: MembershipRecord[],
  event: Pick<EventRecord, 'assignedUserIds'>,
): MembershipRecord[] {
  return members.filter((member) => isAssignedTo(event, member.userId));
}

/** Counts the members whom `events` leave free. An event without anyone assigned needs one. */
export function countFreeMembers(members: MembershipRecord[], events: EventRecord[]): number {
  const assignedMembersByEvent = events.map((event) => findAssignedMembers(members, event));
  const busyCount = new Set(assignedMembersByEvent.flat()).size;
  const unstaffedCount = assignedMembersByEvent.filter((assigned) => assigned.length === 0).length;
  return Math.max(0, members.length - busyCount - unstaffedCount);
}

/** `2 of 3 free` */
export function formatAvailability(members: MembershipRecord[], events: EventRecord[]): string {
  return `${countFreeMembers(members, events)} of ${members.length} free`;
}
