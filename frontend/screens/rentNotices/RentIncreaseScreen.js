import LocalRentChangeForm from '../../components/rentNotices/LocalRentChangeForm';
import NoticeWizard from '../../components/rentNotices/wizard/NoticeWizard';
import { EmptyState, QueryScreen, Screen } from '../../components/ui';
import { useRentNoticeDefaults } from '../../hooks/useRentNotices';
import { useTenancy } from '../../hooks/useTenancies';

const TITLE = 'Rent increase notice';

export default function RentIncreaseScreen({ route, navigation }) {
  const { tenancyId } = route.params;
  const tenancyQuery = useTenancy(tenancyId);
  const defaultsQuery = useRentNoticeDefaults(tenancyId);

  function renderForm(tenancy, defaults) {
    if (tenancy.status !== 'active') {
      return (
        <UnavailableScreen
          title="This tenancy isn’t running"
          message="The rent can only change after a tenancy has started, and before it ends."
          action={{
            title: 'Open the tenancy',
            onPress: () => navigation.popTo('TenancyDetail', { tenancyId }),
          }}
        />
      );
    }
    if (defaults.openNoticeId) {
      const openNotice = () => navigation.replace('RentNoticeDetail', { noticeId: defaults.openNoticeId });
      return (
        <UnavailableScreen
          title="A notice is already open"
          message="A tenancy can have one at a time. Withdraw it if you need to serve another."
          action={{ title: 'Open the notice', onPress: openNotice }}
        />
      );
    }
    if (!tenancy.isAssured) return <LocalRentChangeForm tenancy={tenancy} />;
    return <NoticeWizard tenancy={tenancy} defaults={defaults} />;
  }

  return (
    <QueryScreen query={tenancyQuery} title={TITLE}>
      {(tenancy) => (
        <QueryScreen query={defaultsQuery} title={TITLE}>
          {(defaults) => renderForm(tenancy, defaults)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function UnavailableScreen(emptyStateProps) {
  return (
    <Screen title={TITLE}>
      <EmptyState illustration="documents" {...emptyStateProps} />
    </Screen>
  );
}
