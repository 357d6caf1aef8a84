import { useAdapters } from '../../contexts/AdaptersContext';
import { usePushToken } from '../../hooks/usePushToken';
import { Callout } from '../ui';

/** Renders nothing unless the phone denies Fanlight's notifications. */
export default function PushPermissionCallout() {
  const { pickers } = useAdapters();
  const { data: pushToken, refetch } = usePushToken();
  if (pushToken !== null) return null;

  async function requestPermission() {
    const { data: newPushToken } = await refetch();
    if (!newPushToken) await pickers.openSettings();
  }

  return (
    <Callout
      tone="warning"
      title="Notifications are off on this phone"
      message="Allow them in your phone’s settings to hear about repairs and messages."
      action={{ title: 'Turn them on', onPress: requestPermission }}
    />
  );
}
