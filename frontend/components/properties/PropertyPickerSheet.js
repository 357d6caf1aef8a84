import { useNavigation } from '@react-navigation/native';

import { BottomSheet } from '../modals';
import PropertyChoices from './PropertyChoices';

/** A searchable list of active properties. Choosing one closes the sheet and calls `onSelect(property)`. */
export default function PropertyPickerSheet({ title = 'Choose a property', onSelect, ...sheetProps }) {
  const navigation = useNavigation();

  function addProperty() {
    sheetProps.onClose();
    navigation.navigate('PropertyWizard');
  }

  function selectProperty(property) {
    sheetProps.onClose();
    onSelect(property);
  }

  return (
    <BottomSheet {...sheetProps} title={title} isScrollable={false}>
      <PropertyChoices onSelect={selectProperty} onAdd={addProperty} />
    </BottomSheet>
  );
}
