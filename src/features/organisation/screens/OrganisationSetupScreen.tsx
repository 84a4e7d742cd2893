import { useState } from 'react';
import { View } from 'react-native';
import { showErrorToast } from '@/components/ui/error-toast';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  SignedInContext,
  useSessionManager,
  useSessionState,
  useSignedInSession,
} from '@/hooks/useSession';
import { useUserRefresh } from '@/hooks/useUserRefresh';
import { AuthFooter, AuthLayout } from '@/layouts/AuthLayout';
import { getRefusal } from '@/services/api/api-errors';
import { acceptInvite, createOrganisation } from '@/services/api/generated';
import { AccountDeletionLink } from '../components/AccountDeletionLink';
import { CreateOrganisationForm, JoinOrganisationForm } from '../components/SetupForms';

const MODES = [
  { value: 'create', label: 'Start my own' },
  { value: 'join', label: 'Join a team' },
] as const;

function OrganisationSetup() {
  const sessionManager = useSessionManager();
  const { client, user } = useSignedInSession();
  const refreshUser = useUserRefresh();
  const [mode, setMode] = useState<'create' | 'join'>('create');

  /** The reloaded user has an `orgId`, which opens the workspace. */
  async function enterOrganisation(request: Promise<unknown>) {
    try {
      await request;
    } catch (error) {
      // A retry is refused when the first attempt succeeded and only its reply was lost.
      if (getRefusal(error)) await refreshUser();
      throw error;
    }
    await refreshUser();
  }

  return (
    <AuthLayout title="Set up your organisation">
      <SegmentedControl options={MODES} selectedValue={mode} onSelect={setMode} />
      {/* Both forms stay mounted, so that switching keeps what was typed. */}
      <View className="gap-3.5" style={{ display: mode === 'create' ? 'flex' : 'none' }}>
        <CreateOrganisationForm
          onSubmit={(body) => enterOrganisation(createOrganisation({ client, body }))}
        />
      </View>
      <View className="gap-3.5" style={{ display: mode === 'join' ? 'flex' : 'none' }}>
        <JoinOrganisationForm
          onSubmit={(body) => enterOrganisation(acceptInvite({ client, body }))}
        />
      </View>
      <AuthFooter
        text={user.email}
        label="Sign out"
        onPress={() => void sessionManager.signOut().catch(showErrorToast)}
      />
      <AccountDeletionLink />
    </AuthLayout>
  );
}

export function OrganisationSetupScreen() {
  const session = useSessionState();
  if (session.status !== 'signedIn') return null;
  return (
    <SignedInContext value={session}>
      <OrganisationSetup />
    </SignedInContext>
  );
}
