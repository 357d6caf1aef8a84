import { useState } from 'react';

import { getHazardBadge } from '../../../utils/hazards';
import { AppText, Badge, Button, Row } from '../../ui';
import HazardSheet from './HazardSheet';

const CLEAR_DIALOG = {
  title: 'Clear this score?',
  message: 'The score and its action will be removed.',
  confirmLabel: 'Clear score',
  isDestructive: true,
};

export default function HazardControls({ item, saveItem }) {
  const [isScoring, setIsScoring] = useState(false);
  const { hazard } = item;

  return (
    <>
      {hazard && <Badge {...getHazardBadge(item)} />}
      {hazard && <AppText numberOfLines={3}>Action: {hazard.action}</AppText>}
      <Row wrap>
        <Button
          title={hazard ? 'Change score' : 'Hazard found: score it'}
          icon="warning-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsScoring(true)}
        />
        {hazard && (
          <Button
            title="Clear"
            variant="link"
            isCompact
            onPress={() => saveItem({ hazard: null }, { confirmation: CLEAR_DIALOG })}
          />
        )}
      </Row>
      {isScoring && (
        <HazardSheet
          item={item}
          onSave={(values) => saveItem({ hazard: values }, { isFormSubmit: true })}
          onClosed={() => setIsScoring(false)}
        />
      )}
    </>
  );
}
