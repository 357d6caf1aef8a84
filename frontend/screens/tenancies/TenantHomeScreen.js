import { useQueryClient } from '@tanstack/react-query';

import TenantAgreementSection from '../../components/agreements/TenantAgreementSection';
import IntroductionCard from '../../components/help/IntroductionCard';
import TenantReportsSection from '../../components/inspections/TenantReportsSection';
import TenantRepairsSection from '../../components/maintenance/TenantRepairsSection';
import TenantVisitsSection from '../../components/marketplace/TenantVisitsSection';
import TenantMessagesSection from '../../components/messaging/TenantMessagesSection';
import TenantRentNoticeSection from '../../components/rentNotices/TenantRentNoticeSection';
import TenancyListCard from '../../components/tenancies/TenancyListCard';
import TenantTenancyCard from '../../components/tenancies/TenantTenancyCard';
import { EmptyState, QueryState, Screen, Section } from '../../components/ui';
import HomeHeader from '../../components/ui/HomeHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useTenancies } from '../../hooks/useTenancies';
import { isClosed } from '../../utils/tenancies';

export default function TenantHomeScreen({ navigation }) {
  const queryClient = useQueryClient();
  const { user } = useAuth();
  const tenanciesQuery = useTenancies();

  return (
    <Screen
      header={<HomeHeader name={user.name} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <IntroductionCard />
      <QueryState query={tenanciesQuery}>
        {() => (
          <TenantHome
            tenancies={tenanciesQuery.items}
            openDocuments={() => navigation.navigate('Documents')}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function TenantHome({ tenancies, openDocuments }) {
  const currentTenancies = tenancies.filter((tenancy) => !isClosed(tenancy)).reverse();
  const pastTenancies = tenancies.filter(isClosed);
  const isFormerTenant = pastTenancies.some(({ status }) => status === 'ended');

  return (
    <>
      {currentTenancies.map(({ id }) => (
        <TenantTenancyCard key={id} tenancyId={id} />
      ))}
      {currentTenancies.length === 0 && isFormerTenant && (
        <EmptyState
          isCompact
          illustration="documents"
          title="Your tenancy has ended"
          message="Your agreement, notices and other papers stay here for you to read."
          action={{ title: 'View your documents', onPress: openDocuments }}
        />
      )}
      {currentTenancies.length === 0 && !isFormerTenant && (
        <EmptyState
          isCompact={pastTenancies.length > 0}
          illustration="home"
          title="No tenancy yet"
          message="When your landlord or agent invites you, open the link in their email and your home will appear here."
        />
      )}
      <TenantAgreementSection />
      <TenantRentNoticeSection />
      <TenantVisitsSection />
      {currentTenancies.some(({ status }) => status === 'active') && <TenantRepairsSection />}
      <TenantReportsSection />
      {currentTenancies.length > 0 && <TenantMessagesSection />}
      {pastTenancies.length > 0 && (
        <Section title="Past tenancies">
          {pastTenancies.map((tenancy) => (
            <TenancyListCard key={tenancy.id} tenancy={tenancy} title={tenancy.address1} />
          ))}
        </Section>
      )}
    </>
  );
}
