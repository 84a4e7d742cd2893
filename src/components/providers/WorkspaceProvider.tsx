import { useMemo, type PropsWithChildren } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { selectOrganisation } from '@/domain/organisation-selectors';
import { FormatterContext } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { SignedInContext, useSessionState } from '@/hooks/useSession';
import { useAppSelector, WorkspaceContext } from '@/hooks/useWorkspace';
import { createFormatter } from '@/utils/formatter';

/** ISO 4217's "no currency". No amount exists before the first pull brings the organisation. */
const UNKNOWN_CURRENCY = 'XXX';

function FormatterProvider({ children }: PropsWithChildren) {
  const { getRegion } = useServices();
  const currency = useAppSelector(
    (state) => selectOrganisation(state)?.currency ?? UNKNOWN_CURRENCY,
  );
  const formatter = useMemo(() => createFormatter(getRegion(), currency), [getRegion, currency]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Renders its children only while a member is signed in. */
export function WorkspaceProvider({ children }: PropsWithChildren) {
  const session = useSessionState();
  if (session.status !== 'signedIn' || !session.workspace) return null;
  return (
    <SignedInContext value={session}>
      <WorkspaceContext value={session.workspace}>
        <StoreProvider store={session.workspace.store}>
          <FormatterProvider>{children}</FormatterProvider>
        </StoreProvider>
      </WorkspaceContext>
    </SignedInContext>
  );
}
