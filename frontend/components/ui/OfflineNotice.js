import { useNetwork } from '../../contexts/NetworkContext';
import Callout from './Callout';

/** Explains a disabled action while offline. `action` completes "Connect to the internet to …". */
export default function OfflineNotice({ action }) {
  const { isOnline } = useNetwork();
  if (isOnline) return null;

  return (
    <Callout tone="warning" icon="cloud-offline-outline" message={`Connect to the internet to ${action}.`} />
  );
}
