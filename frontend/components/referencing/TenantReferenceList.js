import { useNavigation } from '@react-navigation/native';

import { useReferenceProducts, useReferences } from '../../hooks/useReferencing';
import { AppText, Avatar, Button, Callout, Card, QueryState, Row, Stack } from '../ui';
import ReferenceCard from './ReferenceCard';

/**
 * The references of `tenants` (`{name, email}`), and a way to add one for each tenant who has none.
 * `subject` is `{tenancyId}` or, before the tenancy exists, `{propertyId}`.
 */
export default function TenantReferenceList({ tenants, subject, rentValues }) {
  const navigation = useNavigation();
  const referencesQuery = useReferences(subject);
  const isUnavailable = useReferenceProducts().data?.isAvailable === false;

  const applicants = tenants.map(({ name, email }) => ({
    applicantName: name.trim(),
    applicantEmail: email?.trim().toLowerCase() ?? '',
  }));
  const references = referencesQuery.items.filter(
    (reference) => subject.tenancyId || applicants.some((applicant) => isReferenceOf(reference, applicant)),
  );
  const uncheckedApplicants = applicants.filter(
    (applicant) => !references.some((item) => item.status !== 'failed' && isReferenceOf(item, applicant)),
  );
  const openForm = (routeName, initialValues) => navigation.navigate(routeName, { subject, initialValues });

  return (
    <QueryState query={referencesQuery} skeleton="list" isCompact>
      {() => (
        <Stack>
          {references.map((reference) => (
            <ReferenceCard key={reference.id} reference={reference} />
          ))}
          {uncheckedApplicants.map((applicant, index) => (
            <UncheckedApplicantCard
              key={index}
              name={applicant.applicantName}
              canOrder={!isUnavailable}
              onOrder={() => openForm('ReferenceOrder', { ...applicant, ...rentValues })}
              onAttach={() => openForm('ExternalReference', applicant)}
            />
          ))}
          {isUnavailable && uncheckedApplicants.length > 0 && (
            <Callout tone="info" message="Ordering a reference is unavailable at the moment." />
          )}
        </Stack>
      )}
    </QueryState>
  );
}

/** A tenant who has no email address is matched by name. */
function isReferenceOf(reference, { applicantName, applicantEmail }) {
  return applicantEmail
    ? reference.applicantEmail === applicantEmail
    : reference.applicantName === applicantName;
}

function UncheckedApplicantCard({ name, canOrder, onOrder, onAttach }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone="neutral" />
        <Stack gap="none" flex={1}>
          <AppText variant="row">{name}</AppText>
          <AppText>No reference yet</AppText>
        </Stack>
      </Row>
      <Row wrap>
        {canOrder && <Button title="Order a reference" variant="tinted" isCompact onPress={onOrder} />}
        <Button title="Attach one" variant="secondary" isCompact onPress={onAttach} />
      </Row>
    </Card>
  );
}
