import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { InviteSection } from '../components/InviteSection';
import { MemberSection } from '../components/MemberSection';
import { OwnerGate } from '../components/OwnerGate';

export function TeamScreen() {
  return (
    <OwnerGate title="Team">
      <DetailLayout title="Team">
        <ScrollContent>
          <MemberSection />
          <InviteSection />
        </ScrollContent>
      </DetailLayout>
    </OwnerGate>
  );
}
