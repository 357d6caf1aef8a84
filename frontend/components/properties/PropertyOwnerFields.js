import { useController } from 'react-hook-form';

import { useContacts } from '../../hooks/useContacts';
import useSearchText from '../../hooks/useSearchText';
import { FieldFrame } from '../forms';
import { useDisclosure } from '../modals';
import { AppText, Avatar, Button, EmptyState, OptionCard, QueryState, SearchBox, Stack } from '../ui';
import NewOwnerSheet from './NewOwnerSheet';

const PAGE_SIZE = 8;

/** The value of `landlord` is a contact, so that the choice stays visible whatever the search. */
export default function PropertyOwnerFields({ form: { control } }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'landlord' });
  const { search, searchBoxProps } = useSearchText();
  const contactsQuery = useContacts({ search, limit: PAGE_SIZE });
  const newOwnerSheet = useDisclosure();
  const { items: contacts, hasNextPage } = contactsQuery;
  const isChoiceListed = !field.value || contacts.some(({ id }) => id === field.value.id);
  const owners = isChoiceListed ? contacts : [field.value, ...contacts];
  const isSearchable = hasNextPage || contacts.length > PAGE_SIZE || Boolean(search);

  return (
    <>
      <FieldFrame ref={ref} error={fieldState.error?.message}>
        <Button
          title="Add a new owner"
          icon="person-add-outline"
          variant="tinted"
          onPress={newOwnerSheet.open}
        />
      </FieldFrame>
      {(isSearchable || contactsQuery.isPlaceholderData) && (
        <SearchBox label="Search owners" {...searchBoxProps} />
      )}
      <QueryState query={contactsQuery} isCompact>
        {() => (
          <Stack role="radiogroup" aria-label="Owner">
            {owners.map((owner) => (
              <OptionCard
                key={owner.id}
                leading={<Avatar name={owner.name} size={44} />}
                title={owner.name}
                description={owner.email ?? owner.phone}
                isSelected={owner.id === field.value?.id}
                onPress={() => field.onChange(owner)}
              />
            ))}
          </Stack>
        )}
      </QueryState>
      {Boolean(search) && contacts.length === 0 && <AppText align="center">No owner has that name.</AppText>}
      {contactsQuery.isSuccess && !search && owners.length === 0 && (
        <EmptyState
          isCompact
          illustration="people"
          title="No owners yet"
          message="Add one now, and you can choose them again next time."
        />
      )}
      {hasNextPage && (
        <Button title="Show more" variant="link" onPress={() => contactsQuery.fetchNextPage()} />
      )}
      <NewOwnerSheet {...newOwnerSheet.sheetProps} onCreate={field.onChange} />
    </>
  );
}
