import { useNavigation } from '@react-navigation/native';

import { CERTIFICATE_KINDS, formatCertificateExpiry } from '../../utils/compliance';
import { CERTIFICATE_STATUS_BADGES } from '../../utils/properties';
import { ListCard, ListRow } from '../ui';

/** With `isCard`, the row stands alone and names its property. */
export default function CertificateRow({ certificate, isCard }) {
  const navigation = useNavigation();
  const { propertyId, propertyAddress, kind, status } = certificate;
  const badge = CERTIFICATE_STATUS_BADGES[status];
  const Container = isCard ? ListCard : ListRow;

  return (
    <Container
      icon={CERTIFICATE_KINDS[kind].icon}
      tone={badge.tone}
      title={CERTIFICATE_KINDS[kind].name}
      subtitle={isCard && propertyAddress}
      badge={badge}
      caption={formatCertificateExpiry(certificate)}
      onPress={() => navigation.navigate('CertificateDetail', { propertyId, kind })}
    />
  );
}
