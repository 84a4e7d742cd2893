import { useMemo, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useSignedInSession } from '@/hooks/useSession';
import { useBiometricsSetting } from '../hooks/useBiometricsSetting';
import { useLockState } from '../hooks/useLockState';
import { BiometricsOfferScreen } from '../screens/BiometricsOfferScreen';
import { LockScreen } from '../screens/LockScreen';
import { createLockAwareDialogs } from '../utils/lock-aware-dialogs';
import { PrivacyCover } from './PrivacyCover';

/** Covers `children` without unmounting them, so that a half-filled form survives the lock. */
export function AppLock({ children }: PropsWithChildren) {
  const { lock, isLocked, isInBackground } = useLockState();
  const services = useServices();
  const lockAwareServices = useMemo(
    () => ({ ...services, dialogs: createLockAwareDialogs(services.dialogs, lock) }),
    [services, lock],
  );
  const { isEnabled, isEnrolled, method, setIsEnabled } = useBiometricsSetting();
  const { isRestored } = useSignedInSession();
  const [isOfferDue, setIsOfferDue] = useState(!isRestored && !isEnabled);
  const isOffering = isOfferDue && isEnrolled;

  async function acceptOffer() {
    if (await setIsEnabled(true)) setIsOfferDue(false);
  }

  return (
    <View className="flex-1">
      {/* Not collapsable, because flattening the view when aria-hidden changes would move its native children. */}
      <View aria-hidden={isLocked || isOffering} collapsable={false} className="flex-1">
        <ServicesContext value={lockAwareServices}>{children}</ServicesContext>
      </View>
      {isOffering && (
        <BiometricsOfferScreen
          method={method}
          onAccept={() => void acceptOffer()}
          onDecline={() => setIsOfferDue(false)}
        />
      )}
      {isInBackground && <PrivacyCover />}
      {isLocked && <LockScreen method={method} onUnlock={() => lock.setValue(false)} />}
    </View>
  );
}
