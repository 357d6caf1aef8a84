import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../../contexts/AuthContext';
import { SERVICE_TYPES } from '../../../data/serviceTypes';
import FileCard from '../../files/FileCard';
import { ReasonSheet } from '../../forms';
import OpenThreadButton from '../../messaging/OpenThreadButton';
import { IconButton, ListRow, RowGroup, Screen, Section } from '../../ui';
import NewDateSheet from './NewDateSheet';
import OrderFooter from './OrderFooter';
import OrderProgressSection from './OrderProgressSection';
import OrderStatusCallout from './OrderStatusCallout';
import OrderSummaryCard from './OrderSummaryCard';
import OrderVisitSection from './OrderVisitSection';
import useOrderActions from './useOrderActions';

export default function OrderDetail({ order, onRefresh }) {
  const navigation = useNavigation();
  const isSupplier = useAuth().user.role === 'supplier';
  const { actions, dateSheetProps, reasonSheetProps } = useOrderActions(order, isSupplier);
  const nextActions = actions.filter(({ isNextStep }) => isNextStep);
  const otherActions = actions.filter(({ isNextStep }) => !isNextStep);
  const openProperty = () => navigation.navigate('PropertyDetail', { propertyId: order.propertyId });

  return (
    <Screen
      title={SERVICE_TYPES[order.serviceType].label}
      subtitle={order.address1}
      actions={!isSupplier && <IconButton icon="home-outline" label="Open property" onPress={openProperty} />}
      footer={nextActions.length > 0 && <OrderFooter actions={nextActions} />}
      onRefresh={onRefresh}
    >
      <OrderSummaryCard order={order} />
      <OrderStatusCallout order={order} isSupplier={isSupplier} />
      {order.deliverableFileIds.length > 0 && (
        <Section title="Files">
          {order.deliverableFileIds.map((fileId) => (
            <FileCard key={fileId} fileId={fileId} />
          ))}
        </Section>
      )}
      <OrderVisitSection order={order} isSupplier={isSupplier} />
      <OpenThreadButton contextType="order" contextId={order.id} />
      {otherActions.length > 0 && (
        <RowGroup>
          {otherActions.map(({ title, icon, isDestructive, onPress }) => (
            <ListRow key={title} title={title} icon={icon} isDestructive={isDestructive} onPress={onPress} />
          ))}
        </RowGroup>
      )}
      <OrderProgressSection order={order} />
      <NewDateSheet {...dateSheetProps} />
      <ReasonSheet {...reasonSheetProps} />
    </Screen>
  );
}
