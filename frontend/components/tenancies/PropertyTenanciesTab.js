import { useNavigation } from '@react-navigation/native';

import { useTenancies } from '../../hooks/useTenancies';
import { useTenancyDraft } from '../../hooks/useTenancyDraft';
import { isClosed } from '../../utils/tenancies';
import { formatList } from '../../utils/text';
import { AppText, Button, ListCard, PagedList, Stack } from '../ui';
import TenancyListCard from './TenancyListCard';

export default function PropertyTenanciesTab({ property }) {
  const navigation = useNavigation();
  const tenanciesQuery = useTenancies({ propertyId: property.id });
  const draft = useTenancyDraft(property.id).draftQuery.data;
  const currentTenancies = tenanciesQuery.items.filter((tenancy) => !isClosed(tenancy));
  const pastTenancies = tenanciesQuery.items.filter(isClosed);
  const groupLabels = { [currentTenancies[0]?.id]: 'Current', [pastTenancies[0]?.id]: 'History' };
  const addAction = property.status === 'active' && {
    title: 'Add tenants',
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('TenancyWizard', { propertyId: property.id }),
  };

  function renderHeader() {
    if (!addAction) return null;
    if (draft) return <UnsavedDraftCard draft={draft} onPress={addAction.onPress} />;
    return tenanciesQuery.items.length > 0 ? <Button {...addAction} variant="tinted" /> : null;
  }

  function renderTenancy({ item }) {
    return (
      <Stack>
        {groupLabels[item.id] && (
          <AppText variant="label" role="heading">
            {groupLabels[item.id]}
          </AppText>
        )}
        <TenancyListCard tenancy={item} title={formatList(item.tenantNames)} />
      </Stack>
    );
  }

  return (
    <PagedList
      query={tenanciesQuery}
      items={[...currentTenancies, ...pastTenancies]}
      renderItem={renderTenancy}
      header={renderHeader()}
      emptyState={{
        illustration: 'people',
        title: 'No tenancies yet',
        message: 'Set up a new tenancy, or add tenants who already live here.',
        action: addAction && !draft ? addAction : undefined,
      }}
    />
  );
}

function UnsavedDraftCard({ draft, onPress }) {
  const names = draft.values.tenants.map((tenant) => tenant.name.trim()).filter(Boolean);

  return (
    <ListCard
      icon="person-add-outline"
      tone="warning"
      title="Continue adding tenants"
      subtitle={formatList(names)}
      caption="Saved on this phone"
      onPress={onPress}
    />
  );
}
