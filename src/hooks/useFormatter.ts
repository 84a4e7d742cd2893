import { createContext } from 'react';
import type { Formatter } from '@/utils/formatter';
import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | undefined>(undefined);

/** Formats dates, times and amounts for the phone's region and the organisation's currency. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'WorkspaceProvider');
}
