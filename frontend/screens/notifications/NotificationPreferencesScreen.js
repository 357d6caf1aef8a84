import { useState } from 'react';

import { SwitchRow } from '../../components/forms';
import PushPermissionCallout from '../../components/notifications/PushPermissionCallout';
import { AppText, OfflineNotice, QueryState, RowGroup, Screen, SegmentedTabs } from '../../components/ui';
import { useNetwork } from '../../contexts/NetworkContext';
import { NOTIFICATION_CATEGORIES } from '../../data/notificationCategories';
import { useNotificationPreferences, useUpdateNotificationPreference } from '../../hooks/useNotifications';

const CHANNELS = [
  { value: 'isPushEnabled', label: 'On this phone' },
  { value: 'isEmailEnabled', label: 'By email' },
];

export default function NotificationPreferencesScreen() {
  const { isOnline } = useNetwork();
  const [field, setField] = useState('isPushEnabled');
  const preferencesQuery = useNotificationPreferences();
  const { mutate: updatePreference } = useUpdateNotificationPreference();

  function renderSwitches({ items }) {
    return (
      <RowGroup key={field}>
        {Object.entries(NOTIFICATION_CATEGORIES).flatMap(([category, { label, icon, tone }]) => {
          const preference = items.find((item) => item.category === category);
          if (!preference) return [];
          return (
            <SwitchRow
              key={category}
              label={label}
              icon={icon}
              tone={tone}
              value={preference[field]}
              isDisabled={!isOnline}
              onChange={(value) => updatePreference({ category, field, value })}
            />
          );
        })}
      </RowGroup>
    );
  }

  return (
    <Screen
      title="Notification settings"
      toolbar={<SegmentedTabs options={CHANNELS} value={field} onChange={setField} />}
    >
      <OfflineNotice action="change these settings" />
      {field === 'isPushEnabled' && <PushPermissionCallout />}
      <AppText>
        Emergencies and anything else urgent always reach you. Everything appears in your notifications list.
      </AppText>
      <QueryState query={preferencesQuery} skeleton="list">
        {renderSwitches}
      </QueryState>
    </Screen>
  );
}
