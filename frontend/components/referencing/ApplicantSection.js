import { useNavigation } from '@react-navigation/native';

import { useTenancies } from '../../hooks/useTenancies';
import EraseApplicantButton, { isApplicantErased } from '../privacy/EraseApplicantButton';
import { ListCard } from '../ui';

/** What a manager can do with the applicant of a finished `reference`. */
export default function ApplicantSection({ reference }) {
  if (isApplicantErased(reference)) return null;
  if (reference.propertyId) return <PropertyApplicantActions reference={reference} />;
  return <EraseApplicantButton reference={reference} />;
}

function PropertyApplicantActions({ reference }) {
  const navigation = useNavigation();
  const { propertyId, applicantName: name, applicantEmail: email } = reference;
  const { items: tenancies, isPending } = useTenancies({ propertyId });
  if (isPending) return null;

  const tenancy = tenancies.find(
    ({ status, tenantNames }) => status !== 'cancelled' && tenantNames.includes(name),
  );
  if (tenancy) {
    const openTenancy = () => navigation.navigate('TenancyDetail', { tenancyId: tenancy.id }, { pop: true });
    return <ListCard icon="key-outline" title="Open their tenancy" onPress={openTenancy} />;
  }
  const openWizard = () =>
    navigation.navigate('TenancyWizard', { propertyId, tenant: { name, email } }, { pop: true });
  return (
    <>
      {reference.status === 'completed' && (
        <ListCard
          icon="person-add-outline"
          title="Set up their tenancy"
          subtitle={reference.propertyAddress}
          onPress={openWizard}
        />
      )}
      <EraseApplicantButton reference={reference} />
    </>
  );
}
