import AgencyProfileSection from '../../components/accounts/AgencyProfileSection';
import AppointmentRequestsSection from '../../components/accounts/AppointmentRequestsSection';
import InvitesSection from '../../components/accounts/InvitesSection';
import InviteStaffSheet from '../../components/accounts/InviteStaffSheet';
import StaffMemberCard from '../../components/accounts/StaffMemberCard';
import { useDisclosure } from '../../components/modals';
import { AppText, Button, PagedList, QueryScreen, Screen, Section, Stack } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useAgency, useStaff } from '../../hooks/useAgency';
import { AGENT_ROLES } from '../../utils/roles';

const TITLE = 'Agency settings';

// The key stops a recycled row from keeping another member's open menu.
const renderStaffMember = ({ item }) => <StaffMemberCard key={item.id} member={item} />;

export default function AgencySettingsScreen() {
  const { user } = useAuth();
  const agencyQuery = useAgency();
  const staffQuery = useStaff();
  const inviteSheet = useDisclosure();
  const isAdmin = user.role === 'agentAdmin';

  const renderHeader = (agency) => (
    <Stack gap="lg">
      <AgencyProfileSection agency={agency} isEditable={isAdmin} />
      {isAdmin ? (
        <>
          <AppointmentRequestsSection />
          <InvitesSection roles={AGENT_ROLES} />
        </>
      ) : (
        <AppText>Only an admin can change these settings or the team.</AppText>
      )}
      <Section title="Team" />
    </Stack>
  );

  return (
    <QueryScreen query={agencyQuery} title={TITLE}>
      {(agency) => (
        <Screen
          title={TITLE}
          subtitle={agency.name}
          isScrollable={false}
          footer={
            isAdmin && (
              <Button title="Invite a colleague" icon="person-add-outline" onPress={inviteSheet.open} />
            )
          }
        >
          <PagedList
            query={staffQuery}
            header={renderHeader(agency)}
            renderItem={renderStaffMember}
            emptyState={{ illustration: 'people', title: 'No staff', isCompact: true }}
          />
          <InviteStaffSheet {...inviteSheet.sheetProps} />
        </Screen>
      )}
    </QueryScreen>
  );
}
