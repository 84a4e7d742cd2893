import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/services/device/location';
import type { PinMapProps } from '@/services/device/pin-map';

interface PinSheetProps {
  PinMap: ComponentType<PinMapProps>;
  initialPin: Coordinates;
  /** Called with undefined to remove the pin. */
  onChange: (pin: Coordinates | undefined) => void;
  onClose: () => void;
}

export function PinSheet({ PinMap, initialPin, onChange, onClose }: PinSheetProps) {
  const [pin, setPin] = useState(initialPin);

  function closeWithPin(chosenPin: Coordinates | undefined) {
    onChange(chosenPin);
    onClose();
  }

  return (
    <Sheet title="Move the pin" hasDraggableContent onClose={onClose}>
      <Text color="secondary">Tap the map where the venue is.</Text>
      <View className="h-72 overflow-hidden rounded-card">
        <PinMap pin={pin} onMovePin={setPin} />
      </View>
      <Button label="Use this spot" onPress={() => closeWithPin(pin)} />
      <Button label="Remove the pin" variant="plain" onPress={() => closeWithPin(undefined)} />
    </Sheet>
  );
}
