import { createContext } from 'react';
import { useSelector } from 'react-redux';
import type { RootState } from '@/store/store';
import type { Workspace } from '@/sync/workspace';
import { useRequiredContext } from './useRequiredContext';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceProvider');
}

export const useAppSelector = useSelector.withTypes<RootState>();
