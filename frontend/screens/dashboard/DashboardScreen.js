import AgencySetupSection from '../../components/dashboard/AgencySetupSection';
import AttentionSection from '../../components/dashboard/AttentionSection';
import CountTiles from '../../components/dashboard/CountTiles';
import PortfolioCard from '../../components/dashboard/PortfolioCard';
import QuickActions from '../../components/dashboard/QuickActions';
import IntroductionCard from '../../components/help/IntroductionCard';
import UnsentItemsCallout from '../../components/offline/UnsentItemsCallout';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import HomeHeader from '../../components/ui/HomeHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useDashboard } from '../../hooks/useDashboard';

export default function DashboardScreen({ navigation }) {
  const { user } = useAuth();
  const dashboardQuery = useDashboard();
  const isAdmin = user.role === 'agentAdmin';

  function renderEmptyPortfolio(dashboard) {
    const hasTasks = dashboard.tasks.length > 0;
    return (
      <>
        <EmptyState
          illustration="home"
          title="Add your first property"
          message="Then bring in your tenants, sign the agreement and let Fanlight keep track of every date."
          action={{
            title: 'Add property',
            icon: 'add',
            onPress: () => navigation.navigate('PropertyWizard'),
          }}
          secondaryAction={{
            title: 'Import a spreadsheet',
            onPress: () => navigation.navigate('ImportUpload'),
          }}
          isCompact={hasTasks || isAdmin}
        />
        {hasTasks && <AttentionSection dashboard={dashboard} />}
        {isAdmin && <AgencySetupSection isNewAgency />}
      </>
    );
  }

  return (
    <Screen
      header={<HomeHeader name={user.name} subtitle={user.agencyName ?? 'Your portfolio'} />}
      onRefresh={dashboardQuery.refetch}
    >
      <UnsentItemsCallout />
      <IntroductionCard />
      <QueryState query={dashboardQuery} skeleton="detail">
        {(dashboard) =>
          dashboard.propertyCount === 0 ? (
            renderEmptyPortfolio(dashboard)
          ) : (
            <>
              <PortfolioCard dashboard={dashboard} />
              <CountTiles dashboard={dashboard} />
              <AttentionSection dashboard={dashboard} />
              {isAdmin && <AgencySetupSection />}
              <QuickActions />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
