import { useNavigation } from '@react-navigation/native';

import EraseApplicantButton, { isApplicantErased } from '../privacy/EraseApplicantButton';
import { ListCard } from '../ui';

/** What a manager can do with the applicant of a finished `reference`. */
export default function ApplicantSection({ reference }) {
  const navigation = useNavigation();
  const { propertyId, applicantTenancyId: tenancyId, applicantName: name, applicantEmail: email } = reference;
  if (isApplicantErased(reference)) return null;

  if (tenancyId) {
    const openTenancy = () => navigation.navigate('TenancyDetail', { tenancyId }, { pop: true });
    return <ListCard icon="key-outline" title="Open their tenancy" onPress={openTenancy} />;
  }
  const openWizard = () =>
    navigation.navigate('TenancyWizard', { propertyId, tenant: { name, email } }, { pop: true });
  return (
    <>
      {Boolean(propertyId) && reference.status === 'completed' && (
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
