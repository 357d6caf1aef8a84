import { useNetwork } from '../../../contexts/NetworkContext';
import { Button, OfflineNotice, Row, Stack } from '../../ui';

/** The first of `actions` is the main button, and the others share a row below it. */
export default function OrderFooter({ actions: [mainAction, ...otherActions] }) {
  const { isOnline } = useNetwork();

  return (
    <>
      <OfflineNotice action="update this order" />
      <Button title={mainAction.title} isDisabled={!isOnline} onPress={mainAction.onPress} />
      {otherActions.length > 0 && (
        <Row>
          {otherActions.map(({ title, isDestructive, onPress }) => (
            <Stack key={title} flex={1}>
              <Button
                title={title}
                variant={isDestructive ? 'destructiveOutline' : 'secondary'}
                isDisabled={!isOnline}
                onPress={onPress}
              />
            </Stack>
          ))}
        </Row>
      )}
    </>
  );
}
