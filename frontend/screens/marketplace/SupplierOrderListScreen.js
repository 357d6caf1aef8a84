import IntroductionCard from '../../components/help/IntroductionCard';
import OrderBrowser from '../../components/marketplace/OrderBrowser';
import SupplierSetupCallout from '../../components/marketplace/SupplierSetupCallout';
import { Screen } from '../../components/ui';
import HomeHeader from '../../components/ui/HomeHeader';
import { useAuth } from '../../contexts/AuthContext';

const EMPTY_STATE = { isCompact: true, message: 'We’ll notify you as soon as a customer orders.' };

export default function SupplierOrderListScreen() {
  const { user } = useAuth();

  return (
    <Screen
      header={<HomeHeader name={user.name} title="Orders" subtitle={user.supplierName} />}
      isScrollable={false}
    >
      <OrderBrowser
        header={
          <>
            <IntroductionCard />
            <SupplierSetupCallout />
          </>
        }
        emptyState={EMPTY_STATE}
      />
    </Screen>
  );
}
