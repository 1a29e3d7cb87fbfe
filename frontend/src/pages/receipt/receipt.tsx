// The receipt for a booking and its refunds.
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useBooking } from '@/src/hooks/use-booking';
import { useReceipt } from '@/src/hooks/use-wallet';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import type { PageProps } from '@/src/router/routes';
import { ReceiptPaper } from './components/receipt-paper';

export function ReceiptPage({ route }: PageProps<'Receipt'>): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const bookingQuery = useBooking(route.params.id);
  const receiptQuery = useReceipt(route.params.id);
  return (
    <Screen title={t('wallet.receipt.title')} onRefresh={receiptQuery.refetch}>
      <QueryState query={bookingQuery}>
        {(booking) => (
          <QueryState query={receiptQuery}>
            {(receipt) => <ReceiptPaper booking={booking} receipt={receipt} />}
          </QueryState>
        )}
      </QueryState>
      <Button
        variant="ghost"
        size="small"
        icon={LifeBuoy}
        label={t('booking.detail.support')}
        onPress={() => navigation.navigate('Support')}
      />
    </Screen>
  );
}
