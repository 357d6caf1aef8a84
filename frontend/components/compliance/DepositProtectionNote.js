import { useDepositProtection } from '../../hooks/useCompliance';
import { DEPOSIT_SCHEME_NAMES } from '../../utils/compliance';
import { AppText, Icon, Row } from '../ui';

/** Renders nothing until a manager has recorded the protection. */
export default function DepositProtectionNote({ tenancyId }) {
  const { data } = useDepositProtection(tenancyId);
  if (!data?.depositProtectedDate) return null;

  return (
    <Row>
      <Icon name="shield-checkmark-outline" size={18} tone="success" />
      <AppText variant="caption" style={{ flex: 1 }}>
        Deposit protected with {DEPOSIT_SCHEME_NAMES[data.depositScheme]}, reference {data.depositReference}
      </AppText>
    </Row>
  );
}
