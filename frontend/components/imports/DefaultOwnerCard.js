import { useNavigation } from '@react-navigation/native';

import { useContact } from '../../hooks/useContacts';
import { useChooseDefaultLandlord } from '../../hooks/useImports';
import { useRunAction } from '../../hooks/useRunAction';
import { IconButton, ListCard } from '../ui';

/** Offers one owner for the homes that the sheet leaves without a landlord, or shows the chosen one. */
export default function DefaultOwnerCard({
  record: { id: importId, defaultLandlordId, draftCount, errors },
}) {
  const navigation = useNavigation();
  if (defaultLandlordId) return <ChosenOwnerCard importId={importId} landlordId={defaultLandlordId} />;
  if (draftCount === 0 && !errors.some(({ code }) => code === 'landlordMissing')) return null;

  return (
    <ListCard
      icon="person-add-outline"
      tone="warning"
      title="Choose an owner"
      subtitle="For the homes that name no landlord"
      onPress={() => navigation.navigate('ImportOwner', { importId })}
    />
  );
}

function ChosenOwnerCard({ importId, landlordId }) {
  const runAction = useRunAction();
  const chooseDefaultLandlord = useChooseDefaultLandlord();
  const { data: owner } = useContact(landlordId);
  const clearOwner = () => runAction(() => chooseDefaultLandlord.mutateAsync({ importId, landlordId: null }));

  return (
    <ListCard
      icon="person-outline"
      title={owner?.name ?? 'Your chosen owner'}
      subtitle="Owns the homes that name no landlord"
      action={<IconButton icon="close" label="Remove this owner" variant="plain" onPress={clearOwner} />}
    />
  );
}
