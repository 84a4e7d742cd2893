import type { MembershipRecord, OrganisationRecord } from '@/services/api/generated';
import { selectRecord, selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';

/** Undefined until the first pull completes. */
export function selectOrganisation(state: RootState): OrganisationRecord | undefined {
  return selectRecord(state, 'organisation', state.identity.orgId);
}

export function selectMembership(
  state: RootState,
  userId: string | null,
): MembershipRecord | undefined {
  return selectRecords(state, 'membership').find((membership) => membership.userId === userId);
}

function selectOwnMembership(state: RootState): MembershipRecord | undefined {
  return selectMembership(state, state.identity.userId);
}

export function selectIsOwner(state: RootState): boolean {
  return selectOwnMembership(state)?.role === 'owner';
}
