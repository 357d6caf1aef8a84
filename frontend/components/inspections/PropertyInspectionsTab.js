import { useNavigation } from '@react-navigation/native';

import { useBaselines } from '../../hooks/useInspections';
import { Button } from '../ui';
import InspectionList from './InspectionList';

export default function PropertyInspectionsTab({ property }) {
  const navigation = useNavigation();
  // Stores the last inspections, so that the next can start without a connection.
  useBaselines(property.id);
  const openStart = () => navigation.navigate('InspectionStart', { propertyId: property.id });

  return (
    <InspectionList
      params={{ propertyId: property.id }}
      header={
        property.status === 'active' && (
          <Button title="Start an inspection" icon="add" variant="tinted" onPress={openStart} />
        )
      }
      emptyState={{
        title: 'No inspections yet',
        message: 'Mid-term, HMO and HHSRS reports for this property appear here.',
      }}
    />
  );
}
