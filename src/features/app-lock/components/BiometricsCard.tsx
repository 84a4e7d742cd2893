import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBiometricsSetting } from '../hooks/useBiometricsSetting';

export function BiometricsCard() {
  const { isEnabled, isEnrolled, method, setIsEnabled } = useBiometricsSetting();
  // An enabled lock stays listed after its biometrics are removed, so that it can be turned off.
  if (!isEnrolled && !isEnabled) return null;
  return (
    <ListCard>
      <SwitchRow
        label={`Unlock with ${method.name}`}
        description="Locks after 5 minutes away."
        leading={<IconTile icon={method.icon} />}
        value={isEnabled}
        onValueChange={(value) => void setIsEnabled(value)}
      />
    </ListCard>
  );
}
