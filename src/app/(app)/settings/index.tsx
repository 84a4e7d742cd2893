import { ContactsSyncCard } from '@/components/records/ContactsSyncCard';
import { BiometricsCard } from '@/features/app-lock';
import { SettingsScreen } from '@/features/settings';

export default function SettingsRoute() {
  return (
    <SettingsScreen>
      <BiometricsCard />
      <ContactsSyncCard />
    </SettingsScreen>
  );
}
