import FileCard from '../../components/files/FileCard';
import CertificateBookingSection from '../../components/marketplace/CertificateBookingSection';
import {
  AppText,
  Badge,
  Button,
  Callout,
  Card,
  IconBox,
  QueryScreen,
  Row,
  Screen,
  Section,
  Stack,
} from '../../components/ui';
import { usePropertyCertificates } from '../../hooks/useCompliance';
import { CERTIFICATE_KINDS, formatCertificateExpiry } from '../../utils/compliance';
import { isCertificateService } from '../../utils/marketplace';
import { CERTIFICATE_STATUS_BADGES } from '../../utils/properties';

const DUTY_DESCRIPTIONS = {
  gasSafety:
    'A Gas Safe engineer must check the home every 12 months. A check up to two months early keeps the same renewal date. Tenants need their copy within 28 days.',
  epc: 'The home needs a certificate rated E or better, which lasts 10 years. Tenants need their copy before they sign.',
  eicr: 'The electrics must be inspected every 5 years, or sooner if the report says so. Tenants need their copy within 28 days.',
  hmoLicence:
    'A licence is compulsory from five occupiers in more than one household. Some councils license smaller homes too.',
};

export default function CertificateDetailScreen({ navigation, route }) {
  const { propertyId, kind } = route.params;
  const certificatesQuery = usePropertyCertificates(propertyId);
  const { name, icon } = CERTIFICATE_KINDS[kind];

  return (
    <QueryScreen query={certificatesQuery} title={name}>
      {({ items }) => {
        const certificate = items.find((item) => item.kind === kind);
        const badge = CERTIFICATE_STATUS_BADGES[certificate.status];
        return (
          <Screen
            title={name}
            subtitle={certificate.propertyAddress}
            onRefresh={certificatesQuery.refetch}
            footer={
              <Button
                title="Upload certificate"
                icon="cloud-upload-outline"
                onPress={() => navigation.navigate('CertificateUpload', { propertyId, kind })}
              />
            }
          >
            <Card isMain>
              <Row gap="md">
                <IconBox icon={icon} tone={badge.tone} size={52} />
                <Stack gap="xs" flex={1} align="flex-start">
                  <Badge {...badge} />
                  <AppText variant="cardTitle">{formatCertificateExpiry(certificate)}</AppText>
                </Stack>
              </Row>
              <AppText>{DUTY_DESCRIPTIONS[kind]}</AppText>
            </Card>
            {['F', 'G'].includes(certificate.epcRating) && (
              <Callout
                tone="danger"
                title="This rating is too low to let"
                message="Improve the home to E or better, or register an exemption, before you let it."
              />
            )}
            {isCertificateService(kind) && certificate.status !== 'notApplicable' && (
              <CertificateBookingSection propertyId={propertyId} serviceType={kind} />
            )}
            <Section title="Copy on file">
              {certificate.fileId ? (
                <FileCard fileId={certificate.fileId} title={name} />
              ) : (
                <Callout
                  tone="neutral"
                  icon="document-outline"
                  message="No copy yet. Upload one to update the date and keep it with the property’s documents."
                />
              )}
            </Section>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
