import RolesSection from '../../components/accounts/RolesSection';
import UnsentItemsCallout from '../../components/offline/UnsentItemsCallout';
import PrivacySection from '../../components/privacy/PrivacySection';
import { Avatar, Button, ListCard, ListRow, RowGroup, Screen, Section } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useConfirmSignOut } from '../../hooks/useOfflineQueue';
import { formatAddress } from '../../utils/addresses';
import { isAgent } from '../../utils/roles';

export default function AccountScreen({ navigation }) {
  const { user, refreshUser, signOut } = useAuth();
  const confirmSignOut = useConfirmSignOut();

  async function requestSignOut() {
    if (await confirmSignOut()) await signOut();
  }

  return (
    <Screen title="Account" onRefresh={refreshUser}>
      <UnsentItemsCallout />
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.name} size={56} hasRing />}
          title={user.name || 'Add your name'}
          subtitle={user.email}
          caption={user.phone}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      {user.role && (
        <Section title="Settings">
          <RowGroup>
            {isAgent(user) && (
              <ListRow
                icon="people-outline"
                title="Agency settings"
                subtitle="Team, logo and footer"
                onPress={() => navigation.navigate('AgencySettings')}
              />
            )}
            {user.role === 'landlord' && (
              <ListRow
                icon="location-outline"
                tone={user.address ? 'success' : 'warning'}
                title="Address for notices"
                subtitle={user.address ? formatAddress(user.address) : 'Needed for agreements and notices'}
                onPress={() => navigation.navigate('NoticeAddress')}
              />
            )}
            <ListRow
              icon="notifications-outline"
              tone="info"
              title="Notification settings"
              onPress={() => navigation.navigate('NotificationPreferences')}
            />
          </RowGroup>
        </Section>
      )}
      <RolesSection />
      <PrivacySection />
      <ListCard
        icon="help-circle-outline"
        tone="info"
        title="Help"
        subtitle="Answers, and a short tour"
        onPress={() => navigation.navigate('Help')}
      />
      <Button title="Sign out" icon="log-out-outline" variant="destructiveOutline" onPress={requestSignOut} />
    </Screen>
  );
}
