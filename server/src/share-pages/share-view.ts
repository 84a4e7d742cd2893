import { getInlineContentType } from '../storage/send-stored-file.js';
import type { ShareContent } from './share-content.service.js';

const FILE_TYPE_LABELS = { contract: 'Contract', rider: 'Rider', other: 'Document' };

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

function formatSchedule({ date, startTime, endTime }: ShareContent['event']): string {
  // ICU versions differ in whether a comma follows the weekday.
  const dateText = dateFormat.format(new Date(date)).replace(',', '');
  if (startTime && endTime) return `${dateText}, ${startTime}–${endTime}`;
  if (startTime) return `${dateText}, from ${startTime}`;
  return endTime ? `${dateText}, until ${endTime}` : dateText;
}

function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

function formatFileSize(sizeBytes: number): string {
  const kibibytes = Math.ceil(sizeBytes / 1024);
  return kibibytes < 1000 ? `${kibibytes} KB` : `${(kibibytes / 1024).toFixed(1)} MB`;
}

function createMusicRow({ kind, title, artist, durationSec }: ShareContent['music'][number]) {
  return kind === 'artist'
    ? { isArtist: true, title: artist, subtitle: 'Anything by this artist' }
    : { title, subtitle: artist, duration: durationSec ? formatDuration(durationSec) : undefined };
}

function createFileRow({ id, fileName, type, sizeBytes }: ShareContent['files'][number]) {
  return {
    id,
    fileName,
    isImage: getInlineContentType(fileName)?.startsWith('image/'),
    subtitle: `${FILE_TYPE_LABELS[type]} · ${formatFileSize(sizeBytes)}`,
  };
}

/** Formats the content for the `share/event` template. */
export function createShareView({ event, steps, music, files }: ShareContent) {
  return {
    title: event.title,
    schedule: formatSchedule(event),
    venue: [event.venueName, event.venueAddress].filter(Boolean).join(', '),
    isCancelled: event.isCancelled,
    steps,
    wantedMusic: music.filter((entry) => entry.list === 'wanted').map(createMusicRow),
    avoidedMusic: music.filter((entry) => entry.list === 'avoid').map(createMusicRow),
    musicNote: event.musicNote,
    files: files.map(createFileRow),
  };
}
