import { useNetwork } from '../../../contexts/NetworkContext';
import { Button, OfflineNotice, TileGrid } from '../../ui';

/** The first of `actions` is the main button, and the others share a row below it. */
export default function OrderFooter({ actions: [mainAction, ...otherActions] }) {
  const { isOnline } = useNetwork();

  return (
    <>
      <OfflineNotice action="update this order" />
      <Button title={mainAction.title} isDisabled={!isOnline} onPress={mainAction.onPress} />
      {otherActions.length > 0 && (
        <TileGrid gap="sm">
          {otherActions.map(({ title, isDestructive, onPress }) => (
            <Button
              key={title}
              title={title}
              variant={isDestructive ? 'destructiveOutline' : 'secondary'}
              isDisabled={!isOnline}
              onPress={onPress}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
}
