import { Button } from '@/components/ui/Button';
import { LockLayout } from '../components/LockLayout';
import type { MethodDescription } from '../constants/biometric-methods';

interface BiometricsOfferScreenProps {
  method: MethodDescription;
  onAccept: () => void;
  onDecline: () => void;
}

export function BiometricsOfferScreen({ method, onAccept, onDecline }: BiometricsOfferScreenProps) {
  return (
    <LockLayout
      icon={method.icon}
      title={`Unlock with ${method.name}?`}
      message="Keep your fees and clients private when your phone is left in the booth. Cuebook locks when you leave it for 5 minutes."
    >
      <Button label={`Use ${method.name}`} onPress={onAccept} />
      <Button label="Not now" variant="plain" onPress={onDecline} />
    </LockLayout>
  );
}
