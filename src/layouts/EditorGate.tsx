import type { PropsWithChildren } from 'react';
import { useAppSelector } from '@/hooks/useWorkspace';
import { selectHasRecords } from '@/store/sync-selectors';
import { DetailLayout } from './DetailLayout';

/**
 * An editor reads its record once, at mount, so it must not mount before the first pull. Until
 * then, `DetailLayout` shows the state of that pull.
 */
export function EditorGate({ children }: PropsWithChildren) {
  return useAppSelector(selectHasRecords) ? children : <DetailLayout title="Loading" />;
}
