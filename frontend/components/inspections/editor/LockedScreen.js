import { useNavigation } from '@react-navigation/native';

import { EmptyState, Screen } from '../../ui';

/** Replaces an editing screen once its inspection has been finalised, here or on another phone. */
export default function LockedScreen({ inspectionId }) {
  const navigation = useNavigation();

  return (
    <Screen title="Inspection">
      <EmptyState
        illustration="locked"
        title="This inspection is finalised"
        message="It can’t be changed any more."
        action={{
          title: 'See the report',
          onPress: () => navigation.popTo('InspectionDetail', { inspectionId }),
        }}
      />
    </Screen>
  );
}
