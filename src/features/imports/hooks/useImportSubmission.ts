import { useRef, useState } from 'react';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import type { MutationDraft } from '@/sync/mutation-drafts';

function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Enqueues an import in one write, so that it is stored whole or not at all, and only once. */
export function useImportSubmission() {
  const saveMutations = useSaveMutations();
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitDrafts(drafts: MutationDraft[], onSaved: () => void): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    // Serialising thousands of drafts blocks the JavaScript thread, so the spinner is drawn first.
    await waitForNextFrame();
    if (await saveMutations(drafts)) onSaved();
    setIsSubmitting(false);
    isRunningRef.current = false;
  }
  return { isSubmitting, submitDrafts };
}
