import { useWatch } from 'react-hook-form';

import { useAuth } from '../../../contexts/AuthContext';
import { REPAIR_CATEGORIES } from '../../../data/repairCategories';
import { MANAGERS_ONLY, MAX_PHOTO_COUNT } from '../../../utils/repairSchemas';
import { isManager } from '../../../utils/roles';
import PhotosField from '../../files/PhotosField';
import { OptionCardsField, SwitchField, TextField } from '../../forms';
import { Callout } from '../../ui';
import useAudienceOptions from '../useAudienceOptions';

const MANAGERS_ONLY_OPTION = {
  value: MANAGERS_ONLY,
  icon: 'lock-closed-outline',
  label: 'No tenants',
  description: 'Only the landlord and any agent. You can share it later.',
};

function AudienceField({ control, propertyId }) {
  const options = [...useAudienceOptions(propertyId), MANAGERS_ONLY_OPTION];
  return <OptionCardsField control={control} name="audience" label="Who can see this" options={options} />;
}

export default function DetailsStep({ control }) {
  const { user } = useAuth();
  const [home, category, urgency] = useWatch({ control, name: ['home', 'category', 'urgency'] });
  const { example, tip } = REPAIR_CATEGORIES[category];
  const showsTip = Boolean(tip) && urgency !== 'emergency' && !isManager(user);

  return (
    <>
      {showsTip && <Callout icon="bulb-outline" message={tip} />}
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label="What’s wrong?"
        placeholder={example}
      />
      <PhotosField
        control={control}
        name="photos"
        label="Photos"
        isOptional
        maxCount={MAX_PHOTO_COUNT}
        hint={`Up to ${MAX_PHOTO_COUNT}. One close up and one from further back work best.`}
      />
      <SwitchField
        control={control}
        name="allowsKeyAccess"
        label="Keys can be used"
        description="A contractor may come in on the visit date if nobody is home."
      />
      <TextField
        control={control}
        name="accessNotes"
        label="Best times, pets or parking"
        placeholder="Weekday mornings are best"
        isOptional
        isLast
      />
      {isManager(user) && <AudienceField control={control} propertyId={home.id} />}
    </>
  );
}
