import { useNavigation } from '@react-navigation/native';

import { useIntroduction } from '../../hooks/useIntroduction';
import { IconButton, ListCard } from '../ui';

/** Offers the introduction on a role's first screen, until it is opened or dismissed. */
export default function IntroductionCard() {
  const navigation = useNavigation();
  const { isUnseen, markSeen } = useIntroduction();
  if (!isUnseen) return null;

  function openIntroduction() {
    markSeen();
    navigation.navigate('Introduction');
  }

  return (
    <ListCard
      icon="sparkles-outline"
      title="Welcome to Fanlight"
      subtitle="Take the 30-second tour"
      onPress={openIntroduction}
      action={<IconButton icon="close" label="Dismiss the tour" variant="plain" onPress={() => markSeen()} />}
    />
  );
}
