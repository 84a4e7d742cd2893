import { TextField } from '@/components/form/TextField';
import type { EventForm } from '../hooks/useEventForm';

export function VenueFields({ form: { control } }: { form: EventForm }) {
  return (
    <>
      <TextField
        control={control}
        name="venueName"
        label="Venue"
        icon="location-outline"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="venueAddress"
        label="Address"
        icon="map-outline"
        autoComplete="street-address"
      />
    </>
  );
}
