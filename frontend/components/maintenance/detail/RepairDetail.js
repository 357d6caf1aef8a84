import { useAuth } from '../../../contexts/AuthContext';
import { useNetwork } from '../../../contexts/NetworkContext';
import { REPAIR_CATEGORIES } from '../../../data/repairCategories';
import { STATUS_BADGES, isOpen } from '../../../utils/repairs';
import { isManager } from '../../../utils/roles';
import { ReasonSheet } from '../../forms';
import { Badge, Button, Callout, OfflineNotice, Screen } from '../../ui';
import EmergencyContacts from '../EmergencyContacts';
import ArrangementsSection from './ArrangementsSection';
import CommentsSection from './CommentsSection';
import ProgressSection from './ProgressSection';
import RepairMenu from './RepairMenu';
import RepairSummaryCard from './RepairSummaryCard';
import useRepairActions from './useRepairActions';

function TenantCallout({ repair }) {
  const { user } = useAuth();
  if (isOpen(repair) && repair.urgency === 'emergency') {
    return (
      <Callout
        tone="danger"
        title="Emergency reported"
        message="We’ve sent the alert. If it can’t wait, phone as well."
      >
        <EmergencyContacts propertyId={repair.propertyId} category={repair.category} />
      </Callout>
    );
  }
  if (repair.status === 'reported' && repair.reportedBy === user.id) {
    return (
      <Callout tone="success" title="Report sent" message="We’ll let you know each time there’s an update." />
    );
  }
  return (
    repair.status === 'resolved' && (
      <Callout
        tone="success"
        title="Is it fixed?"
        message="Have a look, then tell us with the buttons below."
      />
    )
  );
}

export default function RepairDetail({ repair, onRefresh }) {
  const { user } = useAuth();
  const { isOnline } = useNetwork();
  const { actions, noteSheetProps } = useRepairActions(repair);
  // A manager gets the next step as the main action, and the others in the menu.
  const footerActions = isManager(user) ? actions.slice(0, 1) : actions;

  const footer = footerActions.length > 0 && (
    <>
      <OfflineNotice action="update this repair" />
      {footerActions.map((action) => (
        <Button key={action.title} {...action} isDisabled={!isOnline} />
      ))}
    </>
  );

  return (
    <Screen
      title={REPAIR_CATEGORIES[repair.category].label}
      subtitle={repair.address1}
      actions={isManager(user) && <RepairMenu repair={repair} statusActions={actions.slice(1)} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      {!isManager(user) && repair.canComment && <TenantCallout repair={repair} />}
      <RepairSummaryCard repair={repair} statusBadge={<Badge {...STATUS_BADGES[repair.status]} />} />
      <ArrangementsSection repair={repair} />
      <CommentsSection repair={repair} />
      <ProgressSection repair={repair} />
      <ReasonSheet {...noteSheetProps} />
    </Screen>
  );
}
