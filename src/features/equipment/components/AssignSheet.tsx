import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { DISCARD_CHANGES_CONFIRMATION, useConfirm } from '@/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { EventRecord } from '@/services/api/generated';
import { formatCount, formatNumber, joinDetails } from '@/utils/text';
import { useAssignments } from '../hooks/useAssignments';
import {
  countFreePacks,
  countFreeUnits,
  countShortUnits,
  describePackShortfall,
} from '../utils/availability';
import { pickChangedQuantities } from '../utils/quantity-links';
import { InventoryPicker } from './InventoryPicker';
import { QuantityRow } from './QuantityRow';

interface AssignSheetProps {
  event: EventRecord;
  onClose: () => void;
}

/** Edits all of an event's assignments. The free counts include the unsaved selection. */
export function AssignSheet({ event, onClose }: AssignSheetProps) {
  const { formatWeekdayAndDate, formatTimeRange } = useFormatter();
  const confirmAction = useConfirm();
  const {
    quantities: savedQuantities,
    calculateAvailability,
    saveQuantities,
  } = useAssignments(event);
  const [initialQuantities] = useState(savedQuantities);
  const form = useForm({ defaultValues: { quantities: initialQuantities } });
  const quantities = useWatch({ control: form.control, name: 'quantities' });
  const changedQuantities = pickChangedQuantities(initialQuantities, quantities);
  const hasChanges = Object.keys(changedQuantities).length > 0;
  const availability = calculateAvailability(quantities);

  const { submitForm, isSubmitting, error } = useFormSubmission(form, async () => {
    await saveQuantities(changedQuantities);
    onClose();
  });

  async function requestClose() {
    if (!hasChanges || (await confirmAction(DISCARD_CHANGES_CONFIRMATION))) onClose();
  }

  const getRowProps = ({ id, name }: { id: string; name: string }) => ({
    name,
    quantity: quantities[id] ?? 0,
    onChange: (quantity: number) => form.setValue('quantities', { ...quantities, [id]: quantity }),
  });

  return (
    <InventoryPicker
      title="Assign equipment"
      caption={joinDetails([
        `Free on ${formatWeekdayAndDate(event.date)}`,
        formatTimeRange(event.startTime, event.endTime),
      ])}
      isDismissible={!hasChanges}
      onClose={() => void requestClose()}
      renderPack={(summary) => (
        <QuantityRow
          {...getRowProps(summary.pack)}
          subtitle={`${formatCount(summary.unitCount, 'item')} · ${formatNumber(countFreePacks(availability, summary))} free`}
          warning={
            quantities[summary.pack.id] ? describePackShortfall(availability, summary) : undefined
          }
        />
      )}
      renderItem={(item) => {
        const shortfall = countShortUnits(availability, item);
        return (
          <QuantityRow
            {...getRowProps(item)}
            subtitle={`${formatNumber(countFreeUnits(availability, item))} of ${formatNumber(item.quantityOwned)} free`}
            warning={shortfall > 0 ? `${formatNumber(shortfall)} short` : undefined}
          />
        );
      }}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Save equipment" isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    />
  );
}
