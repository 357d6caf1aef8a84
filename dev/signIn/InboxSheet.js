import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { TextBox } from '../../frontend/components/forms';
import { BottomSheet } from '../../frontend/components/modals';
import { AppText, Button, Card } from '../../frontend/components/ui';
import { useOpenPath } from '../../frontend/hooks/useOpenPath';
import { parseInviteToken } from '../../frontend/utils/links';
import { fetchMail } from './devService';

const REFETCH_INTERVAL_MS = 1000;

export function InboxSheet({ initialEmail = '', isVisible, onClose }) {
  const openPath = useOpenPath();
  const [email, setEmail] = useState(initialEmail);
  const { data: messages = [] } = useQuery({
    queryKey: ['devMail', email],
    queryFn: () => fetchMail(email.trim().toLowerCase()),
    enabled: isVisible && email.includes('@'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  function openInvite(text) {
    onClose();
    openPath(`invites/${parseInviteToken(text)}`);
  }

  return (
    <BottomSheet title="Local inbox" isVisible={isVisible} onClose={onClose}>
      <TextBox
        label="Recipient"
        kind="email"
        placeholder="name@example.test"
        value={email}
        onChangeText={setEmail}
      />
      {messages.length === 0 && <AppText>No mail for this address.</AppText>}
      {messages.map(({ subject, text }, index) => (
        <Card key={messages.length - index} title={subject}>
          <AppText selectable>{text.trim()}</AppText>
          {parseInviteToken(text) && (
            <Button title="Open the invite" variant="tinted" isCompact onPress={() => openInvite(text)} />
          )}
        </Card>
      ))}
    </BottomSheet>
  );
}
