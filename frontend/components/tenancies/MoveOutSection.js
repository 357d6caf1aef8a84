import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section } from '../ui';

/** A manager's next steps for a tenancy that has an end date. */
export default function MoveOutSection({ tenancy: { propertyId } }) {
  const navigation = useNavigation();

  return (
    <Section title="Moving out">
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          tone="info"
          title="Book a check-out"
          subtitle="A record of the home’s condition, for the deposit"
          onPress={() => navigation.navigate('BookService', { propertyId, serviceType: 'checkOut' })}
        />
        <ListRow
          icon="person-add-outline"
          title="Set up the next tenancy"
          onPress={() => navigation.push('TenancyWizard', { propertyId })}
        />
      </RowGroup>
    </Section>
  );
}
