import { Callout } from '../ui';
import EmergencyContacts from './EmergencyContacts';

/** Renders nothing unless the queued report `entry` is an emergency. */
export default function UnsentEmergencyCallout({ entry }) {
  if (entry.body.urgency !== 'emergency') return null;

  return (
    <Callout
      tone="danger"
      title="This emergency has not been sent"
      message="Nobody has been told yet, so please phone. If anyone is in danger, call 999."
    >
      <EmergencyContacts propertyId={entry.body.propertyId} category={entry.body.category} />
    </Callout>
  );
}
