import type { PropsWithChildren } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { selectIsOwner } from '@/domain/organisation-selectors';
import { useSignOut } from '@/hooks/useSignOut';
import { useUserRefresh } from '@/hooks/useUserRefresh';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { AccountSection } from '../components/AccountSection';
import { DeletionSection } from '../components/DeletionSection';
import { OrganisationSection } from '../components/OrganisationSection';
import { ThemeCard } from '../components/ThemeCard';

/** `children` are the cards of other features' settings for this phone. */
export function SettingsScreen({ children }: PropsWithChildren) {
  const isOwner = useAppSelector(selectIsOwner);
  const signOut = useSignOut();
  useUserRefresh();

  return (
    <DetailLayout title="Settings">
      <ScrollContent>
        <AccountSection />
        {isOwner && <OrganisationSection />}
        <SectionHeader title="This phone" />
        {children}
        <ThemeCard />
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          onPress={signOut}
          className="my-2"
        />
        <DeletionSection />
      </ScrollContent>
    </DetailLayout>
  );
}
