import { createContext } from 'react';
import type { AppServices } from '@/services/app-services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'AppProvider');
}
