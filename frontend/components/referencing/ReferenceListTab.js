import { useNavigation } from '@react-navigation/native';

import { useReferenceProducts, useReferences } from '../../hooks/useReferencing';
import useSearchText from '../../hooks/useSearchText';
import { Button, IconButton, PagedList, Row, SearchBox, Stack } from '../ui';
import ReferenceCard from './ReferenceCard';
import { UNAVAILABLE_STATE } from './unavailableState';

const NO_MATCH_STATE = {
  illustration: 'search',
  title: 'No matching references',
  message: 'Try the applicant’s name or email address.',
};

const renderReference = ({ item }) => <ReferenceCard reference={item} hasAddress />;

export default function ReferenceListTab() {
  const navigation = useNavigation();
  const { search, searchBoxProps } = useSearchText();
  const referencesQuery = useReferences({ search });
  const isUnavailable = useReferenceProducts().data?.isAvailable === false;
  const orderAction = { title: 'Order a reference', onPress: () => navigation.navigate('ReferenceOrder') };
  const attachAction = {
    title: 'Attach a reference',
    onPress: () => navigation.navigate('ExternalReference'),
  };

  const noReferencesState = isUnavailable
    ? { ...UNAVAILABLE_STATE, action: attachAction }
    : {
        illustration: 'people',
        title: 'No references yet',
        message: 'Check an applicant’s identity, credit and income before you offer them a home.',
        action: orderAction,
        secondaryAction: attachAction,
      };
  const hasControls = referencesQuery.items.length > 0 || Boolean(search || searchBoxProps.value);

  return (
    <PagedList
      query={referencesQuery}
      renderItem={renderReference}
      emptyState={search ? NO_MATCH_STATE : noReferencesState}
      header={
        hasControls ? (
          <Stack>
            <Row>
              <Stack flex={1}>
                <Button {...orderAction} icon="add" />
              </Stack>
              <IconButton icon="attach-outline" label={attachAction.title} onPress={attachAction.onPress} />
            </Row>
            <SearchBox label="Search references" placeholder="Name or email" {...searchBoxProps} />
          </Stack>
        ) : undefined
      }
    />
  );
}
