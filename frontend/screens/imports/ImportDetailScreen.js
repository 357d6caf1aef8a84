import ImportStepScreen from '../../components/imports/ImportStepScreen';
import PreviewStep from '../../components/imports/PreviewStep';
import ResultStep from '../../components/imports/ResultStep';
import {
  AppText,
  Card,
  EmptyState,
  Heading,
  ProgressRing,
  QueryScreen,
  Skeleton,
  Stack,
} from '../../components/ui';
import { useImport } from '../../hooks/useImports';
import { getErrorMessage } from '../../services/errorMessages';

export default function ImportDetailScreen({ navigation, route }) {
  const importQuery = useImport(route.params.importId);
  const onRefresh = importQuery.refetch;
  const chooseFileAction = { title: 'Choose another file', onPress: () => navigation.popTo('ImportUpload') };

  function renderImport(record) {
    const screenProps = { subtitle: record.fileName, onRefresh };
    switch (record.status) {
      case 'parsing':
        return (
          <ImportStepScreen step={2} {...screenProps}>
            <Heading title="Reading your file" message="We’re checking every row. Nothing is added yet." />
            <Skeleton variant="list" />
          </ImportStepScreen>
        );
      case 'ready':
        return <PreviewStep record={record} onRefresh={onRefresh} chooseFileAction={chooseFileAction} />;
      case 'importing':
        return (
          <ImportStepScreen step={3} {...screenProps}>
            <Card isMain>
              <Stack gap="md" align="center">
                <ProgressRing progress={record.progress} label="Import progress" size={120} />
                <AppText variant="cardTitle">Adding your portfolio</AppText>
                <AppText align="center">
                  You can leave this screen. The import carries on without you.
                </AppText>
              </Stack>
            </Card>
          </ImportStepScreen>
        );
      case 'completed':
        return <ResultStep record={record} onRefresh={onRefresh} />;
      default:
        return (
          <ImportStepScreen step={2} {...screenProps}>
            <EmptyState
              illustration="error"
              tone="danger"
              title="This file wasn’t imported"
              message={getErrorMessage(record.failure)}
              action={chooseFileAction}
            />
          </ImportStepScreen>
        );
    }
  }

  return (
    <QueryScreen query={importQuery} title="Import a spreadsheet">
      {renderImport}
    </QueryScreen>
  );
}
