import { useNavigation } from '@react-navigation/native';

import { useRentNoticeAction } from '../../hooks/useRentNotices';
import { useRunAction } from '../../hooks/useRunAction';
import { formatRent } from '../../utils/money';
import { WITHDRAW_DIALOG } from '../../utils/rentNotices';
import { ListRow, RowGroup, Section } from '../ui';

export default function ManageNoticeSection({ notice }) {
  const navigation = useNavigation();
  const currentRent = formatRent(notice.currentRentPence, notice.rentPeriod);
  const runAction = useRunAction();
  const withdrawMutation = useRentNoticeAction(notice.id, 'withdraw');
  const challengeMutation = useRentNoticeAction(notice.id, 'record-challenge');
  const challengeDialog = {
    title: 'Record a challenge?',
    message: `The rent ${notice.appliedAt ? 'goes back to' : 'stays at'} ${currentRent} until you record the outcome.`,
    confirmLabel: 'Record challenge',
  };

  const withdrawNotice = () =>
    runAction(withdrawMutation.mutateAsync, {
      confirmation: WITHDRAW_DIALOG,
      successMessage: 'Notice withdrawn.',
    });
  const recordChallenge = () =>
    runAction(challengeMutation.mutateAsync, {
      confirmation: challengeDialog,
      successMessage: 'Challenge recorded.',
    });
  const isAvailable = (action) => notice.actions.includes(action);

  return (
    <Section title="Manage">
      <RowGroup>
        <ListRow
          icon="home-outline"
          title="Open the tenancy"
          onPress={() => navigation.navigate('TenancyDetail', { tenancyId: notice.tenancyId })}
        />
        {isAvailable('recordOutcome') && notice.status !== 'challenged' && (
          <ListRow
            icon="create-outline"
            title="Record an outcome"
            subtitle="A written agreement or a tribunal’s decision"
            onPress={() => navigation.navigate('RentNoticeOutcome', { noticeId: notice.id })}
          />
        )}
        {isAvailable('recordChallenge') && (
          <ListRow
            icon="pause-circle-outline"
            tone="warning"
            title="Record a challenge"
            subtitle="If a tenant has objected outside the app"
            onPress={recordChallenge}
          />
        )}
        {isAvailable('withdraw') && (
          <ListRow
            icon="close-circle-outline"
            title="Withdraw the notice"
            isDestructive
            onPress={withdrawNotice}
          />
        )}
      </RowGroup>
    </Section>
  );
}
