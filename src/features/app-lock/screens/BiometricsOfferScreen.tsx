import { Button } from '@/components/ui/Button';
import { LockLayout } from '../components/LockLayout';
import type { MethodDescription } from '../constants/biometric-methods';

interface BiometricsOfferScreenProps {
  method: MethodDescription;
  onAnswer: (isAccepted: boolean) => void;
}

export function BiometricsOfferScreen({ method, onAnswer }: BiometricsOfferScreenProps) {
  return (
    <LockLayout
      icon={method.icon}
      title={`Unlock with ${method.name}?`}
      message="Keep your fees and clients private when your phone is left in the booth. Cuebook locks after 5 minutes away."
    >
      <Button label={`Use ${method.name}`} onPress={() => onAnswer(true)} />
      <Button label="Not now" variant="plain" onPress={() => onAnswer(false)} />
    </LockLayout>
  );
}
