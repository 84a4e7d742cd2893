import type { PropsWithChildren } from 'react';
import { EmptyView } from '@/components/ui/EmptyView';
import { selectIsOwner } from '@/domain/organisation-selectors';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';

/** Replaces an Owner's screen for a member who arrives by a link or has just lost the role. */
export function OwnerGate({ title, children }: PropsWithChildren<{ title: string }>) {
  if (useAppSelector(selectIsOwner)) return children;
  return (
    <DetailLayout title={title}>
      <EmptyView
        icon="shield-checkmark-outline"
        title="Only the Owner can change this"
        message="Ask your organisation's Owner if something here needs updating."
      />
    </DetailLayout>
  );
}
