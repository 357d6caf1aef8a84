import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui';
import RepairList from './RepairList';

export default function PropertyMaintenanceTab({ property }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('MaintenanceForm', { propertyId: property.id });

  return (
    <RepairList
      params={{ propertyId: property.id }}
      header={
        property.status !== 'archived' && (
          <Button title="Log a repair" icon="add" variant="tinted" onPress={openForm} />
        )
      }
      emptyState={{
        title: 'No repairs yet',
        message: 'Repairs that you log or your tenants report appear here.',
      }}
    />
  );
}
