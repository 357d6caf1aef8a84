import { useState } from 'react';

import InspectionList from '../../components/inspections/InspectionList';
import { Button, ChipRow, Screen, SearchBox } from '../../components/ui';
import { useBaselines } from '../../hooks/useInspections';
import { useProperties } from '../../hooks/useProperties';
import useSearchText from '../../hooks/useSearchText';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'inProgress', label: 'In progress' },
  { value: 'final', label: 'Reports' },
];
const NO_INSPECTIONS_STATE = {
  title: 'No inspections yet',
  message: 'Walk round with your phone, even with no signal, and leave with a finished report.',
};
const NO_MATCHES_STATE = {
  illustration: 'search',
  title: 'No matching inspections',
  message: 'Try another filter, or part of the address.',
};

export default function InspectionListScreen({ navigation }) {
  const [status, setStatus] = useState();
  const { search, searchBoxProps } = useSearchText();
  // These two store what starting an inspection needs without a connection.
  useProperties({ status: 'active' });
  useBaselines();

  return (
    <Screen
      title="Inspections"
      isScrollable={false}
      toolbar={
        <>
          <SearchBox label="Search inspections" placeholder="Search by address" {...searchBoxProps} />
          <ChipRow options={FILTERS} value={status} onChange={setStatus} />
        </>
      }
      footer={
        <Button
          title="Start an inspection"
          icon="add"
          onPress={() => navigation.navigate('InspectionStart')}
        />
      }
    >
      <InspectionList
        params={{ status, search }}
        showsAddress
        emptyState={status || search ? NO_MATCHES_STATE : NO_INSPECTIONS_STATE}
      />
    </Screen>
  );
}
