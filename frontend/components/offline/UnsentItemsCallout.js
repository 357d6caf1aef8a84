import { useNavigation } from '@react-navigation/native';

import { useQueueEntries } from '../../hooks/useOfflineQueue';
import { formatCount } from '../../utils/text';
import { Callout } from '../ui';

/** Links to the queue while it has entries, including those whose own screen is no longer reachable. */
export default function UnsentItemsCallout() {
  const navigation = useNavigation();
  const entries = useQueueEntries();
  if (entries.length === 0) return null;

  const hasFailedEntry = entries.some(({ status }) => status === 'failed');
  return (
    <Callout
      tone={hasFailedEntry ? 'danger' : 'warning'}
      icon="cloud-upload-outline"
      title={`${formatCount(entries.length, 'item', 'items')} not sent yet`}
      action={{ title: 'See unsent items', onPress: () => navigation.navigate('UnsentItems') }}
    />
  );
}
