import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { spacing } from '../../styles/theme';
import { formatLocality, formatStreet } from '../../utils/addresses';
import {
  CERTIFICATES,
  CERTIFICATE_STATUS_BADGES,
  formatPropertyKind,
  formatTotalRent,
  getPropertyBadge,
  getResumeStep,
  getWizardSectionNames,
  isLet,
} from '../../utils/properties';
import { formatList, joinDetails } from '../../utils/text';
import { AppText, Badge, Card, Row, Stack, useIsLargeText } from '../ui';
import PropertyThumbnail from './PropertyThumbnail';

export default function PropertyCard({ property }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isDraft = property.status === 'draft';
  const openProperty = () =>
    navigation.navigate(isDraft ? 'PropertyWizard' : 'PropertyDetail', { propertyId: property.id });

  return (
    <Card onPress={openProperty} style={styles.card}>
      <Row gap="md">
        {!isLargeText && <PropertyThumbnail property={property} size={84} />}
        <Stack gap="none" flex={1} style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {formatStreet(property)}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {joinDetails(formatLocality(property), formatPropertyKind(property))}
          </AppText>
          {isLet(property) ? (
            <>
              <AppText variant="bodyStrong" color="primary">
                {formatTotalRent(property)}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {formatList(property.tenantNames)}
              </AppText>
            </>
          ) : (
            <Row wrap style={styles.status}>
              <Badge {...getPropertyBadge(property)} />
              {isDraft && <ResumeLabel draft={property} />}
            </Row>
          )}
        </Stack>
      </Row>
      {property.status === 'active' && (
        <Row wrap style={styles.certificates}>
          {CERTIFICATES.map(({ key, shortName }) => (
            <CertificateBadge key={key} name={shortName} status={property[`${key}Status`]} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function ResumeLabel({ draft }) {
  const { user } = useAuth();

  return (
    <AppText variant="captionStrong" color="primary">
      Continue at step {getResumeStep(draft, user)} of {getWizardSectionNames(user).length}
    </AppText>
  );
}

function CertificateBadge({ name, status }) {
  const { label, tone } = CERTIFICATE_STATUS_BADGES[status];
  const text = status === 'notApplicable' ? `No ${name.toLowerCase()}` : `${name} ${label.toLowerCase()}`;

  return <Badge label={text} tone={tone} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  text: { gap: 2 },
  status: { marginTop: spacing.xs },
  certificates: { gap: 6 },
});
