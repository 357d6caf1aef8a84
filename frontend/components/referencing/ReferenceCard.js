import { useNavigation } from '@react-navigation/native';

import { formatRelativeTime } from '../../utils/dates';
import { getReferenceBadge, getReferenceProduct } from '../../utils/referencing';
import { joinDetails } from '../../utils/text';
import { Badge, ListCard, Row } from '../ui';

export default function ReferenceCard({ reference, hasAddress }) {
  const navigation = useNavigation();
  const product = getReferenceProduct(reference);
  const badge = getReferenceBadge(reference);

  return (
    <ListCard
      icon={product.icon}
      tone={badge.tone}
      title={reference.applicantName}
      subtitle={product.label}
      caption={joinDetails(hasAddress && reference.propertyAddress, formatRelativeTime(reference.createdAt))}
      onPress={() => navigation.navigate('ReferenceDetail', { referenceId: reference.id })}
    >
      <Row>
        <Badge {...badge} />
      </Row>
    </ListCard>
  );
}
