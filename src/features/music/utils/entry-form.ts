import { z } from 'zod';
import { createTextField } from '@/domain/form-fields';
import { getEntryName, type MusicIdentity, type MusicList } from '@/domain/music-entries';
import { zMusicEntryRecord } from '@/services/api/generated/zod.gen';

export type ListedIdentity = MusicIdentity & { list: MusicList };

const { shape } = zMusicEntryRecord;

/** `name` is a track's title or an artist's name, so that it survives a change of kind. */
export const entryFormSchema = z
  .object({
    kind: shape.kind,
    name: createTextField(shape.artist, { required: "This can't be empty." }),
    artist: createTextField(shape.artist),
    list: shape.list,
  })
  .transform(({ kind, name, artist, list }): ListedIdentity =>
    kind === 'track'
      ? { kind, list, title: name, artist }
      : { kind, list, title: null, artist: name },
  );

export function createEntryFormInput(entry: ListedIdentity): z.input<typeof entryFormSchema> {
  const { kind, list, artist } = entry;
  return { kind, list, name: getEntryName(entry), artist: kind === 'track' ? artist : '' };
}
