import { useWatch } from 'react-hook-form';

import { REPAIR_CATEGORIES } from '../../../data/repairCategories';
import { AppText, Card, Heading, Icon, Row } from '../../ui';
import EmergencyContacts from '../EmergencyContacts';

export default function SafetyStep({ control }) {
  const [home, category] = useWatch({ control, name: ['home', 'category'] });

  return (
    <>
      <Heading
        title="Stay safe first"
        message="If there’s a fire or anyone is in danger, get out and call 999."
      />
      <Card title="Who to phone" tone="danger">
        <EmergencyContacts propertyId={home.id} category={category} />
      </Card>
      <Card title="What to do now">
        {REPAIR_CATEGORIES[category].safetyAdvice.map((advice) => (
          <Row key={advice} gap="md" align="flex-start">
            <Icon name="shield-checkmark-outline" tone="warning" />
            <AppText color="textPrimary">{advice}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}
