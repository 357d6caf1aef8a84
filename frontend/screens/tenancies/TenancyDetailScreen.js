import { useQueryClient } from '@tanstack/react-query';

import TenancyAgreementSection from '../../components/agreements/TenancyAgreementSection';
import TenancyComplianceSection from '../../components/compliance/TenancyComplianceSection';
import OpenThreadButton from '../../components/messaging/OpenThreadButton';
import TenancyReferencesSection from '../../components/referencing/TenancyReferencesSection';
import TenancyRentSection from '../../components/rentNotices/TenancyRentSection';
import MoveOutSection from '../../components/tenancies/MoveOutSection';
import SignedAgreementSection from '../../components/tenancies/SignedAgreementSection';
import TenancyActionsSection from '../../components/tenancies/TenancyActionsSection';
import TenancyDetailsSection from '../../components/tenancies/TenancyDetailsSection';
import TenancyHistorySection from '../../components/tenancies/TenancyHistorySection';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import TenancyStatusCallout from '../../components/tenancies/TenancyStatusCallout';
import TenancySummaryCard from '../../components/tenancies/TenancySummaryCard';
import TenantsSection from '../../components/tenancies/TenantsSection';
import { Button, IconButton, ListCard, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { formatLocality } from '../../utils/addresses';
import { isManager } from '../../utils/roles';
import { formatHomeName, getTenancyPhase, isUnsigned } from '../../utils/tenancies';

export default function TenancyDetailScreen({ navigation }) {
  return (
    <TenancyQueryScreen title="Tenancy">
      {(tenancy) => <TenancyDetail key={tenancy.id} tenancy={tenancy} navigation={navigation} />}
    </TenancyQueryScreen>
  );
}

function TenancyDetail({ tenancy, navigation }) {
  const queryClient = useQueryClient();
  const isManagerView = isManager(useAuth().user);
  const { id: tenancyId, propertyId } = tenancy;
  const openProperty = () => navigation.navigate('PropertyDetail', { propertyId });
  const isMovingOut = getTenancyPhase(tenancy) === 'ending' && !tenancy.successorId;
  const canContinueSetup = isManagerView && tenancy.status === 'draft';

  return (
    <Screen
      title={formatHomeName(tenancy)}
      subtitle={formatLocality(tenancy.address)}
      actions={
        isManagerView && <IconButton icon="home-outline" label="Open property" onPress={openProperty} />
      }
      footer={
        canContinueSetup && (
          <Button
            title="Continue setting up"
            onPress={() => navigation.push('TenancyWizard', { tenancyId })}
          />
        )
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <TenancySummaryCard tenancy={tenancy} />
      <TenancyStatusCallout tenancy={tenancy} isManagerView={isManagerView} />
      {isManagerView && isMovingOut && <MoveOutSection tenancy={tenancy} />}
      <TenantsSection tenancy={tenancy} isManagerView={isManagerView} />
      <OpenThreadButton contextType="tenancy" contextId={tenancyId} />
      {tenancy.isAlreadySigned ? (
        <SignedAgreementSection tenancy={tenancy} isManagerView={isManagerView} />
      ) : (
        <TenancyAgreementSection tenancy={tenancy} />
      )}
      <TenancyRentSection tenancy={tenancy} />
      {isManagerView && tenancy.status !== 'cancelled' && <TenancyComplianceSection tenancy={tenancy} />}
      {isManagerView && isUnsigned(tenancy) && <TenancyReferencesSection tenancy={tenancy} />}
      <TenancyDetailsSection tenancy={tenancy} />
      {isManagerView && <TenancyActionsSection tenancy={tenancy} />}
      {isManagerView && !isUnsigned(tenancy) && <TenancyReferencesSection tenancy={tenancy} />}
      {!isManagerView && tenancy.earliestEndDate && (
        <ListCard
          icon="exit-outline"
          tone="warning"
          title="Give notice"
          subtitle="Tell your landlord that you are moving out"
          onPress={() => navigation.navigate('TenantNotice', { tenancyId })}
        />
      )}
      <TenancyHistorySection tenancy={tenancy} />
    </Screen>
  );
}
