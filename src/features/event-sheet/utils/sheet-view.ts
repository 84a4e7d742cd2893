import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  formatDuration,
  getEntryDescription,
  getEntryName,
  MUSIC_LIST_STYLES,
  MUSIC_LISTS,
  sortMusicEntries,
} from '@/domain/music-entries';
import { selectOrganisation } from '@/domain/organisation-selectors';
import { describeLineSource, isLineChecked, selectPackingList } from '@/domain/packing-list';
import { findFirstStepAfterMidnight, sortRunSteps } from '@/domain/run-steps';
import { findAssignedMembers, selectMembers } from '@/domain/staffing';
import type { EventRecord } from '@/services/api/generated';
import { selectEventChildren, selectRecord } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

export type SheetAudience = 'crew' | 'client';

export type SheetView = ReturnType<typeof createSheetView>;

function listSteps(state: RootState, event: EventRecord, { formatTime }: Formatter) {
  const steps = sortRunSteps(selectEventChildren(state, 'runStep', event.id));
  const firstStepAfterMidnight = findFirstStepAfterMidnight(event, steps);
  return steps.map((step) => ({
    time: step.time ? formatTime(step.time) : '',
    label: step.label,
    note: step.note,
    isFirstAfterMidnight: step === firstStepAfterMidnight,
  }));
}

function listMusic(state: RootState, eventId: string) {
  const allEntries = sortMusicEntries(selectEventChildren(state, 'musicEntry', eventId));
  return MUSIC_LISTS.map((list) => ({
    list,
    listTitle: `Music: ${MUSIC_LIST_STYLES[list].label}`,
    entries: allEntries
      .filter((entry) => entry.list === list)
      .map((entry) => ({
        name: getEntryName(entry),
        description: getEntryDescription(entry),
        duration: entry.durationSec ? formatDuration(entry.durationSec) : '',
      })),
  })).filter(({ entries }) => entries.length > 0);
}

function listContacts(state: RootState, event: EventRecord) {
  const client = selectRecord(state, 'client', event.clientId);
  const crewContacts = findAssignedMembers(selectMembers(state), event).map(
    ({ displayName, email }) => ({ name: displayName, role: 'Crew', phone: null, email }),
  );
  if (!client) return crewContacts;
  const { name, company, phone, email } = client;
  return [{ name, role: joinDetails(['Client', company]), phone, email }, ...crewContacts];
}

function listPackingGroups(state: RootState, eventId: string) {
  return selectPackingList(state, eventId).map(({ category, entries }) => ({
    category,
    lines: entries.map((line) => ({
      name: line.name,
      quantity: line.quantity,
      source: describeLineSource(line),
      isLoaded: isLineChecked(line, 'loaded'),
      isReturned: isLineChecked(line, 'returned'),
    })),
  }));
}

/** The allow-list of what a sheet shows. A client's sheet has only the share page's fields. */
function createSheetView(
  state: RootState,
  event: EventRecord,
  audience: SheetAudience,
  formatter: Formatter,
) {
  const { date, startTime, endTime } = event;
  const isForCrew = audience === 'crew';
  return {
    heading: joinDetails([
      selectOrganisation(state)?.name,
      isForCrew && 'Crew sheet',
      event.status === 'cancelled' && 'Cancelled',
    ]),
    title: event.title,
    schedule: joinDetails([
      formatter.formatFullDate(date),
      (startTime ?? endTime) && formatter.formatTimeRange(startTime, endTime),
    ]),
    venue: [event.venueName, event.venueAddress].filter(Boolean).join(', '),
    steps: listSteps(state, event, formatter),
    musicNote: event.musicNote,
    musicLists: listMusic(state, event.id),
    contacts: isForCrew ? listContacts(state, event) : [],
    internalNotes: isForCrew ? event.internalNotes : '',
    packingGroups: isForCrew ? listPackingGroups(state, event.id) : [],
  };
}

export const selectSheetView = weakMapMemoize(createSheetView);
