import { useNavigation } from '@react-navigation/native';

import { DOCUMENT_CATEGORIES } from '../../data/documentCategories';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListCard } from '../ui';

/** A row that opens `document`. Other props go to ListCard. */
export default function DocumentCard({ document, ...cardProps }) {
  const navigation = useNavigation();
  const { label, icon, tone } = DOCUMENT_CATEGORIES[document.category];

  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={document.title}
      subtitle={joinDetails(label, formatShortDate(document.createdAt))}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      {...cardProps}
    />
  );
}
