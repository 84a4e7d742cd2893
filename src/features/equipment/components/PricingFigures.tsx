import { convertToCents } from '@/domain/money';
import { calculateMarginCents, type SubRentalPricing } from '@/domain/sub-rental-margin';
import { useFormatter } from '@/hooks/useFormatter';
import { formatNumber } from '@/utils/text';
import { Figures } from './Figures';

export function PricingFigures({ pricing }: { pricing: SubRentalPricing }) {
  const { formatAmount } = useFormatter();
  const marginCents = calculateMarginCents(pricing);
  return (
    <Figures
      figures={[
        {
          label: 'Supplier cost',
          value: `${formatNumber(pricing.quantity)} × ${formatAmount(convertToCents(pricing.supplierCost))}`,
        },
        { label: 'Client pays', value: formatAmount(convertToCents(pricing.clientPrice)) },
        {
          label: 'Margin',
          value: formatAmount(marginCents),
          color: marginCents < 0 ? 'danger' : 'foreground',
        },
      ]}
    />
  );
}
