import AddRoleSheet from '../../components/accounts/AddRoleSheet';
import { useDisclosure } from '../../components/modals';
import { Button, EmptyState, IconButton, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';

function getExplanation({ formerAgencyName, email }) {
  if (formerAgencyName) {
    return `You’re no longer on the team at ${formerAgencyName}, so you can’t see its properties. If that’s a mistake, ask them for a new invite.`;
  }
  return `Nothing is linked to ${email} yet. If you’re a tenant, agency staff or a supplier, open the invite in your email.`;
}

export default function NoMembershipScreen({ navigation }) {
  const { user, refreshUser } = useAuth();
  const addRoleSheet = useDisclosure();

  return (
    <Screen
      title="Properties"
      actions={
        <IconButton icon="person-outline" label="Account" onPress={() => navigation.navigate('Account')} />
      }
      onRefresh={refreshUser}
      footer={
        <>
          <Button title="I have an invite" onPress={() => navigation.navigate('InviteLink')} />
          <Button title="Start as a landlord or agency" variant="secondary" onPress={addRoleSheet.open} />
        </>
      }
    >
      <EmptyState title="No properties" message={getExplanation(user)} />
      <AddRoleSheet {...addRoleSheet.sheetProps} />
    </Screen>
  );
}
