import { StyleSheet, View } from 'react-native';

import { useNetwork } from '../../contexts/NetworkContext';
import { useCachedActiveProperties, useProperties } from '../../hooks/useProperties';
import useSearchText from '../../hooks/useSearchText';
import { spacing } from '../../styles/theme';
import { formatAddress, formatLocality, formatStreet } from '../../utils/addresses';
import { ListCard, PagedList, SearchBox } from '../ui';
import PropertyThumbnail from './PropertyThumbnail';

const NO_MATCHES_STATE = {
  illustration: 'search',
  title: 'No matching properties',
  message: 'Try part of the address, a postcode or a name.',
};
const NO_PROPERTIES_STATE = {
  title: 'No properties yet',
  message: 'Add your first one, then choose it here.',
};

/** A searchable list of active properties, which fills its parent. */
export default function PropertyChoices({ onSelect, onAdd }) {
  const { search, searchBoxProps } = useSearchText();
  const propertiesQuery = useProperties({ status: 'active', search });
  const { isOnline } = useNetwork();
  const cachedProperties = useCachedActiveProperties();
  const terms = search?.toLowerCase().split(/\s+/) ?? [];
  const isMatch = (property) => terms.every((term) => formatAddress(property).toLowerCase().includes(term));

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search properties" {...searchBoxProps} />
      </View>
      <PagedList
        query={propertiesQuery}
        items={isOnline && !propertiesQuery.isError ? undefined : cachedProperties.filter(isMatch)}
        emptyState={
          search
            ? NO_MATCHES_STATE
            : { ...NO_PROPERTIES_STATE, action: { title: 'Add property', icon: 'add', onPress: onAdd } }
        }
        renderItem={({ item }) => (
          <ListCard
            leading={<PropertyThumbnail property={item} size={48} />}
            title={formatStreet(item)}
            subtitle={formatLocality(item)}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
