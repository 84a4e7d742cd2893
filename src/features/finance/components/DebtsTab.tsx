import { useMemo, useState } from 'react';
import { PaymentSheet } from '@/components/records/PaymentSheet';
import { EmptyView } from '@/components/ui/EmptyView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { selectDebts } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ListContent } from '@/layouts/ListContent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { listDebtRows, type DebtListRow } from '../utils/debt-rows';
import { DebtCard } from './DebtCard';

export function DebtsTab() {
  const debts = useAppSelector(selectDebts);
  const now = useNow();
  const { formatShortAmount } = useFormatter();
  const [paymentEventId, setPaymentEventId] = useState<string>();
  const paymentEvent = useRecord('event', paymentEventId);
  const rows = useMemo(() => listDebtRows(debts, now), [debts, now]);

  function renderRow(row: DebtListRow) {
    return 'event' in row ? (
      <DebtCard debt={row} onRecordPayment={() => setPaymentEventId(row.event.id)} />
    ) : (
      <SectionHeader title={row.title} caption={`${formatShortAmount(row.totalCents)} owed`} />
    );
  }

  return (
    <>
      {rows.length === 0 ? (
        <ScrollContent>
          <EmptyView
            icon="checkmark-done"
            title="Nobody owes you anything"
            message="A confirmed or completed event stays here until it is paid in full."
          />
        </ScrollContent>
      ) : (
        <ListContent
          data={rows}
          keyExtractor={(row) => ('event' in row ? row.event.id : row.title)}
          getItemType={(row) => ('event' in row ? 'debt' : 'header')}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
      {paymentEvent && (
        <PaymentSheet event={paymentEvent} onClose={() => setPaymentEventId(undefined)} />
      )}
    </>
  );
}
