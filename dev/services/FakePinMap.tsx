import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { PinMapProps } from '@/services/device/pin-map';

const MOVE_DEGREES = 0.01;

/** Stands in for the map. Each press moves the pin north. */
export function FakePinMap({ pin, onMovePin }: PinMapProps) {
  return (
    <Pressable
      role="img"
      aria-label={`Map with a pin at ${pin.lat}, ${pin.lng}`}
      onPress={() => onMovePin?.({ ...pin, lat: pin.lat + MOVE_DEGREES })}
      className="flex-1 items-center justify-center bg-success-fill"
    >
      <Icon name="location" size={34} color="primary" />
    </Pressable>
  );
}
