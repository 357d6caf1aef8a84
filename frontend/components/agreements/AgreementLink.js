import { useNavigation } from '@react-navigation/native';

import { Button, Stack } from '../ui';
import AgreementCard from './AgreementCard';
import useNextStep from './useNextStep';

/** A card that opens `agreement`, with a button for the user's next step. */
export default function AgreementLink({ agreement, title, canReplace, buttonVariant }) {
  const navigation = useNavigation();
  const nextStep = useNextStep(agreement, { canReplace });

  return (
    <Stack gap="sm">
      <AgreementCard
        agreement={agreement}
        title={title}
        onPress={() => navigation.navigate('AgreementDetail', { agreementId: agreement.id })}
      />
      {nextStep && <Button variant={buttonVariant} {...nextStep} />}
    </Stack>
  );
}
