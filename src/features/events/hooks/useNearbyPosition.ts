import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { Coordinates } from '@/services/device/location';

/** Two decimals are about 1 km: enough to rank towns, and no more is sent to the server. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** The phone's position if location is already allowed. Only `requestPosition` prompts. */
export function useNearbyPosition() {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinates>();
  const [permission, setPermission] = useState<'unknown' | 'granted' | 'denied'>('unknown');

  useEffect(() => {
    location.getPosition().then(
      (coordinates) => setPosition(coordinates && roundCoordinates(coordinates)),
      // Without a fix, towns are ranked by population.
      () => setPosition(undefined),
    );
  }, [location, permission]);

  async function requestPosition() {
    setPermission((await location.requestPermission()) ? 'granted' : 'denied');
  }

  return { position, permission, requestPosition };
}
