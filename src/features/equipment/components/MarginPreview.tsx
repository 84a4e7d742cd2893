import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { createPricingSchema, type SubRentalFormInput } from '../utils/equipment-forms';
import { PricingFigures } from './PricingFigures';

/** Hidden while the quantity or an amount is invalid. */
export function MarginPreview({
  control,
}: {
  control: Control<SubRentalFormInput, unknown, FieldValues>;
}) {
  const { region } = useFormatter();
  const { data: pricing } = createPricingSchema(region).safeParse(useWatch({ control }));
  return pricing ? (
    <View aria-live="polite">
      <PricingFigures pricing={pricing} />
    </View>
  ) : null;
}
