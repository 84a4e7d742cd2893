import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { openNewAppointment, openNewEvent } from '../utils/entry-navigation';

export function AddEntryButtons({ date }: { date: string }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="New event" className="grow" onPress={() => openNewEvent(date)} />
      <Button
        label="New appointment"
        variant="secondary"
        className="grow"
        onPress={() => openNewAppointment(date)}
      />
    </View>
  );
}
