import DocumentCard from '../../components/documents/DocumentCard';
import DocumentList from '../../components/documents/DocumentList';
import { Screen } from '../../components/ui';

const UNOPENED_BADGE = { label: 'New', tone: 'info' };

const EMPTY_STATE = {
  title: 'No documents yet',
  message: 'Your signed agreement will appear here, with anything that your landlord or agent shares.',
};

const renderDocument = ({ item }) => (
  <DocumentCard document={item} badge={item.firstOpenedAt ? undefined : UNOPENED_BADGE} />
);

export default function TenantDocumentListScreen() {
  return (
    <Screen title="Documents" subtitle="Your agreement, certificates and reports" isScrollable={false}>
      <DocumentList renderItem={renderDocument} emptyState={EMPTY_STATE} />
    </Screen>
  );
}
