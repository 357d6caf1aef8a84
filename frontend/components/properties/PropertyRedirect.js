import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen, Skeleton } from '../ui';

/** Replaces the current screen with the wizard for a draft, and with Property Detail otherwise. */
export default function PropertyRedirect({ property: { id, status } }) {
  const navigation = useNavigation();

  useEffect(() => {
    const routeName = status === 'draft' ? 'PropertyWizard' : 'PropertyDetail';
    navigation.dispatch(StackActions.replace(routeName, { propertyId: id }));
  }, [navigation, id, status]);

  return (
    <Screen>
      <Skeleton variant="detail" />
    </Screen>
  );
}
