import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { draftCreate } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { packFormSchema } from '../utils/equipment-forms';
import { draftLinkChanges, pickChangedQuantities, sumQuantities } from '../utils/quantity-links';

export function usePackForm() {
  const { packId } = useLocalSearchParams<{ packId?: string }>();
  const { generateId } = useServices();
  const editor = useRecordEditor({
    entityType: 'pack',
    recordId: packId,
    defaultValues: { name: '' },
  });
  const packItems = useRecords('packItem').filter((packItem) => packItem.packId === packId);
  const [initialQuantities] = useState(() => sumQuantities(packItems));
  const form = useForm({
    resolver: zodResolver(packFormSchema),
    defaultValues: { name: editor.initialValues.name, quantities: initialQuantities },
  });

  async function savePack({ name, quantities }: z.output<typeof packFormSchema>) {
    const packItemDrafts = draftLinkChanges({
      entityType: 'packItem',
      links: packItems,
      changedQuantities: pickChangedQuantities(initialQuantities, quantities),
      draftLink: (itemId, quantity) =>
        draftCreate('packItem', generateId(), { packId: editor.recordId, itemId, quantity }),
    });
    await editor.saveRecord({ name }, { after: packItemDrafts });
    if (editor.originalRecord) navigateBack();
    else router.replace(`/inventory/packs/${editor.recordId}`);
  }

  return { editor, form, savePack };
}
