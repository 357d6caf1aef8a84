import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../../contexts/AuthContext';
import { formatDate } from '../../../utils/dates';
import { getInspectionTitle } from '../../../utils/inspections';
import { isManager } from '../../../utils/roles';
import { Button, Callout, KeyValueRow, RowGroup, Screen } from '../../ui';
import SyncStatus from '../SyncStatus';
import ActionItemsSection from './ActionItemsSection';
import ReportCommentsSection from './ReportCommentsSection';
import RoomsSection from './RoomsSection';
import ShareReportButton from './ShareReportButton';

/** A final inspection, or one whose finalisation is still among `entries`. */
export default function InspectionReport({ inspection, entries, onRefresh }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const title = getInspectionTitle(inspection);
  const fileId = inspection.pdfFileId;
  const isFinal = inspection.status === 'final';

  return (
    <Screen
      title={title}
      subtitle={inspection.address1}
      onRefresh={onRefresh}
      footer={
        isFinal && (
          <Button
            title={fileId ? 'Open the PDF report' : 'Preparing the PDF…'}
            icon="document-text-outline"
            isBusy={!fileId}
            onPress={() => navigation.navigate('FileViewer', { fileId, title })}
          />
        )
      }
    >
      {!isFinal && (
        <Callout
          tone="warning"
          icon="cloud-upload-outline"
          title="Finished and saved on this phone"
          message="The PDF is created once everything has been sent. Keep Fanlight open when you have a signal."
        />
      )}
      {entries.length > 0 && <SyncStatus entries={entries} />}
      {isFinal && (
        <>
          <RowGroup>
            <KeyValueRow label="Inspected on" value={formatDate(inspection.inspectedDate)} />
            <KeyValueRow label="Inspected by" value={inspection.inspectorName} />
            <KeyValueRow
              label="Items inspected"
              value={`${inspection.inspectedCount} of ${inspection.itemCount}`}
            />
            {isManager(user) && (
              <KeyValueRow label="Tenants" value={inspection.sharedWithTenant ? 'Shared' : 'Not shared'} />
            )}
          </RowGroup>
          {isManager(user) && <ShareReportButton inspection={inspection} />}
          <ActionItemsSection inspection={inspection} />
        </>
      )}
      <RoomsSection inspection={inspection} />
      {inspection.sharedWithTenant && <ReportCommentsSection inspection={inspection} />}
    </Screen>
  );
}
