import OrderWizard from '../../components/referencing/OrderWizard';
import { UNAVAILABLE_STATE } from '../../components/referencing/unavailableState';
import { EmptyState, QueryScreen, Screen } from '../../components/ui';
import { useReferenceProducts } from '../../hooks/useReferencing';

const TITLE = 'Order a reference';

/** Takes an optional `subject` (`{propertyId}` or `{tenancyId}`) and the form's `initialValues`. */
export default function ReferenceOrderScreen({ navigation, route }) {
  const { subject = {}, initialValues } = route.params ?? {};
  const productsQuery = useReferenceProducts();
  const openAttachForm = () => navigation.replace('ExternalReference', route.params);

  return (
    <QueryScreen query={productsQuery} title={TITLE}>
      {({ isAvailable, items }) =>
        isAvailable ? (
          <OrderWizard prices={items} subject={subject} initialValues={initialValues} />
        ) : (
          <Screen title={TITLE}>
            <EmptyState
              {...UNAVAILABLE_STATE}
              action={{ title: 'Attach a reference', onPress: openAttachForm }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
