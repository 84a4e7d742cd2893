import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getEntryDescription, getEntryName } from '@/domain/music-entries';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useServices } from '@/hooks/useServices';
import type { MusicEntryRecord } from '@/services/api/generated';
import { draftUpdate } from '@/sync/mutation-drafts';

export function WantedRow({ entry }: { entry: MusicEntryRecord }) {
  const { haptics } = useServices();
  const saveMutations = useSaveMutations();
  const { played } = entry;
  const description = getEntryDescription(entry);

  function togglePlayed() {
    haptics.playSelection();
    void saveMutations([draftUpdate('musicEntry', entry, { played: !played })]);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={played}
      accessibilityHint="Marks it as played"
      onPress={togglePlayed}
      className="min-h-16 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <Icon
        name={played ? 'checkmark-circle' : 'ellipse-outline'}
        size={30}
        color={played ? 'success' : 'secondary'}
      />
      <View className="flex-1">
        <Text
          variant="heading"
          weight="medium"
          color={played ? 'secondary' : 'foreground'}
          className={played ? 'line-through' : ''}
        >
          {getEntryName(entry)}
        </Text>
        {description !== '' && <Text color="secondary">{description}</Text>}
      </View>
    </Pressable>
  );
}
