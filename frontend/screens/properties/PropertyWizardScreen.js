import PropertyRedirect from '../../components/properties/PropertyRedirect';
import PropertyWizard from '../../components/properties/PropertyWizard';
import { QueryScreen } from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';

export default function PropertyWizardScreen({ route }) {
  const propertyId = route.params?.propertyId;
  const propertyQuery = useProperty(propertyId);
  if (!propertyId) return <PropertyWizard />;

  return (
    <QueryScreen query={propertyQuery} title="Add property">
      {(property) =>
        property.status === 'draft' ? (
          <PropertyWizard key={property.id} draft={property} />
        ) : (
          <PropertyRedirect property={property} />
        )
      }
    </QueryScreen>
  );
}
