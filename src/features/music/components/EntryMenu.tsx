import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { getEntryName, MUSIC_LIST_STYLES } from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';
import type { MusicEditor } from '../hooks/useMusicEditor';

interface EntryMenuProps {
  entry: MusicEntryRecord;
  editor: MusicEditor;
  onEdit: () => void;
  onClose: () => void;
}

export function EntryMenu({ entry, editor, onEdit, onClose }: EntryMenuProps) {
  const otherList = entry.list === 'wanted' ? 'avoid' : 'wanted';
  const actions: SheetAction[] = [
    {
      label: `Move to ${MUSIC_LIST_STYLES[otherList].label}`,
      icon: 'swap-vertical',
      onPress: () => void editor.moveEntry(entry, otherList),
    },
    { label: 'Edit', icon: 'create-outline', onPress: onEdit },
    {
      label: 'Remove',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void editor.removeEntry(entry),
    },
  ];
  return <ActionSheet title={getEntryName(entry)} actions={actions} onClose={onClose} />;
}
