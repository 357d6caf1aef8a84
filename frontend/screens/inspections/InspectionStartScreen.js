import { useState } from 'react';

import { FieldFrame, PickerBox, SwitchRow } from '../../components/forms';
import { useDisclosure } from '../../components/modals';
import PropertyPickerSheet from '../../components/properties/PropertyPickerSheet';
import { AppText, Button, OptionCard, RowGroup, Screen, Section } from '../../components/ui';
import { getTemplateSections } from '../../data/inspectionTemplates';
import { createItems, useStartInspection } from '../../hooks/useInspectionQueue';
import { useBaselines } from '../../hooks/useInspections';
import { useProperty } from '../../hooks/useProperties';
import { useRunAction } from '../../hooks/useRunAction';
import { formatAddress } from '../../utils/addresses';
import { formatDate } from '../../utils/dates';
import { INSPECTION_TYPES } from '../../utils/inspections';

function describeTemplate({ isLoading, isComplete }) {
  if (isLoading) return 'Looking for the last inspection…';
  if (isComplete) return 'This is the first of its kind here, so it starts from the standard list.';
  return 'No earlier inspection is on this phone, so it starts from the standard list.';
}

export default function InspectionStartScreen({ navigation, route }) {
  const sheet = useDisclosure();
  const runAction = useRunAction();
  const startInspection = useStartInspection();
  const presetQuery = useProperty(route.params?.propertyId);
  const [pickedProperty, setPickedProperty] = useState(null);
  const [pickedType, setPickedType] = useState(null);
  const [usesBaseline, setUsesBaseline] = useState(true);
  const property = pickedProperty ?? presetQuery.data;
  const type = pickedType ?? (property?.isHmo ? 'hmo' : 'midTerm');
  const baselineState = useBaselines(property?.id);
  const baseline = baselineState.baselines.find((candidate) => candidate.type === type);

  async function openNewInspection() {
    const items =
      baseline && usesBaseline ? baseline.items : createItems(getTemplateSections(type, property));
    navigation.replace('InspectionDetail', { inspectionId: await startInspection(property, type, items) });
  }

  return (
    <Screen
      title="Start an inspection"
      subtitle="It works with no signal"
      footer={
        <Button
          title={property ? 'Start inspection' : 'Choose a property to start'}
          onPress={() => (property ? runAction(openNewInspection) : sheet.open())}
        />
      }
    >
      <FieldFrame label="Property">
        <PickerBox
          label="Property"
          text={property && formatAddress(property)}
          placeholder="Choose a property"
          onPress={sheet.open}
        />
      </FieldFrame>
      <Section title="Type">
        {Object.entries(INSPECTION_TYPES).map(([value, { label, ...option }]) => (
          <OptionCard
            key={value}
            {...option}
            title={label}
            isSelected={value === type}
            onPress={() => setPickedType(value)}
          />
        ))}
      </Section>
      {baseline && (
        <RowGroup>
          <SwitchRow
            label="Start from the last inspection"
            description={`The same rooms and items as on ${formatDate(baseline.inspectedDate)}.`}
            value={usesBaseline}
            onChange={setUsesBaseline}
          />
        </RowGroup>
      )}
      {property && !baseline && <AppText>{describeTemplate(baselineState)}</AppText>}
      <PropertyPickerSheet {...sheet.sheetProps} onSelect={setPickedProperty} />
    </Screen>
  );
}
