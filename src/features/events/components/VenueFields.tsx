import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import type { EventForm } from '../hooks/useEventForm';
import { getPin, type Venue } from '../utils/venues';
import { PinSheet } from './PinSheet';
import { VenuePicker } from './VenuePicker';

const VENUE_FIELDS = ['venueName', 'venueAddress', 'venueLat', 'venueLng'] as const;

export function VenueFields({ form }: { form: EventForm }) {
  const { control } = form;
  const { PinMap } = useServices();
  const picker = useDisclosure();
  const pinSheet = useDisclosure();
  const [venueAddress, venueLat, venueLng] = useWatch({
    control,
    name: ['venueAddress', 'venueLat', 'venueLng'],
  });
  const pin = getPin({ venueLat, venueLng });

  function updateVenue(values: Partial<Venue>) {
    for (const field of VENUE_FIELDS) {
      const value = values[field];
      if (value !== undefined) form.setValue(field, value, { shouldDirty: true });
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="venueName"
        label="Venue"
        icon="location-outline"
        placeholder="Type it, or search"
        autoCapitalize="words"
        trailing={
          <IconButton icon="search" label="Find a venue" color="info" onPress={picker.open} />
        }
      />
      <TextField
        control={control}
        name="venueAddress"
        label="Address"
        icon="map-outline"
        autoComplete="street-address"
        trailing={
          <IconButton icon="search" label="Find the town" color="info" onPress={picker.open} />
        }
      />
      {PinMap && pin && (
        <View className="overflow-hidden rounded-control border border-border bg-surface">
          <View className="h-28">
            <PinMap pin={pin} />
          </View>
          <Button label="Move the pin" variant="plain" onPress={pinSheet.open} />
        </View>
      )}
      {picker.isOpen && (
        <VenuePicker
          currentVenue={{ venueAddress, venueLat, venueLng }}
          onSelect={updateVenue}
          onClose={picker.close}
        />
      )}
      {PinMap && pin && pinSheet.isOpen && (
        <PinSheet
          PinMap={PinMap}
          initialPin={pin}
          onChange={(newPin) =>
            updateVenue({ venueLat: newPin?.lat ?? null, venueLng: newPin?.lng ?? null })
          }
          onClose={pinSheet.close}
        />
      )}
    </>
  );
}
