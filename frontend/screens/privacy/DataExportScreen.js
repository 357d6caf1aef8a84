import ExportCard from '../../components/privacy/ExportCard';
import PointsSection from '../../components/privacy/PointsSection';
import { Button, Heading, OfflineNotice, QueryScreen, Screen } from '../../components/ui';
import { useCreateExport, useExports } from '../../hooks/usePrivacy';
import { useRunAction } from '../../hooks/useRunAction';

const TITLE = 'Export my data';
const CONTENTS = [
  {
    icon: 'document-text-outline',
    title: 'Your records',
    text: 'Your details, homes, signatures, repairs, messages and activity, in a JSON file.',
  },
  { icon: 'images-outline', title: 'Your files', text: 'The photos and documents you uploaded.' },
  {
    icon: 'lock-closed-outline',
    title: 'Nobody else’s data',
    text: 'Other people’s details and messages stay out, and so does work you did for an agency.',
  },
];

export default function DataExportScreen() {
  const exportsQuery = useExports();
  const createExport = useCreateExport();
  const runAction = useRunAction();
  const requestExport = () => runAction(() => createExport.mutateAsync());

  return (
    <QueryScreen query={exportsQuery} title={TITLE}>
      {({ items: [latestExport] }) => (
        <Screen
          title={TITLE}
          onRefresh={exportsQuery.refetch}
          footer={
            <>
              <OfflineNotice action="export your data" />
              <Button
                title={latestExport ? 'Prepare a new export' : 'Prepare my export'}
                variant={latestExport ? 'secondary' : 'primary'}
                onPress={requestExport}
              />
            </>
          }
        >
          {latestExport ? (
            <ExportCard exportId={latestExport.id} />
          ) : (
            <Heading
              title="Take a copy of your data"
              message="We prepare a ZIP file in the background and keep it for 7 days."
            />
          )}
          <PointsSection title="What’s in it" tone="success" points={CONTENTS} />
        </Screen>
      )}
    </QueryScreen>
  );
}
