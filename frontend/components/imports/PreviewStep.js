import { useNavigation } from '@react-navigation/native';

import { useNetwork } from '../../contexts/NetworkContext';
import { useConfirmImport } from '../../hooks/useImports';
import { useRunAction } from '../../hooks/useRunAction';
import { formatCount, formatList, joinDetails } from '../../utils/text';
import { Button, Heading, ListCard, OfflineNotice } from '../ui';
import DefaultOwnerCard from './DefaultOwnerCard';
import ImportCounts from './ImportCounts';
import ImportStepScreen from './ImportStepScreen';
import ProblemsSection from './ProblemsSection';

export default function PreviewStep({ record, onRefresh, chooseFileAction }) {
  const navigation = useNavigation();
  const { isOnline } = useNetwork();
  const runAction = useRunAction();
  const confirmImport = useConfirmImport();
  const { id: importId, columns, errorCount, rejectedRowCount } = record;
  const unusedHeadings = columns.filter((column) => !column.field).map((column) => column.heading);
  const hasColumnErrors = errorCount > 0 && rejectedRowCount === 0;
  const openColumns = () => navigation.navigate('ImportColumns', { importId });

  function getContent() {
    if (hasColumnErrors) {
      return {
        title: 'Match your columns',
        message: 'Tell us which column holds each of these.',
        action: { title: 'Match columns', onPress: openColumns },
      };
    }
    if (record.propertyCount + record.tenancyCount === 0) {
      return {
        title: errorCount ? 'Nothing to import yet' : 'Nothing new to import',
        message: errorCount
          ? 'Fix the rows below, then choose the file again.'
          : 'Everything in this file is already here.',
        action: chooseFileAction,
      };
    }
    return {
      title: 'Here’s what will be added',
      message: 'Nothing is added until you confirm, and nobody is emailed.',
      action: {
        title: errorCount ? 'Import the valid rows' : 'Confirm import',
        icon: 'checkmark',
        isDisabled: !isOnline,
        onPress: () => runAction(() => confirmImport.mutateAsync(importId)),
      },
    };
  }
  const { title, message, action } = getContent();

  return (
    <ImportStepScreen
      step={2}
      subtitle={joinDetails(record.fileName, record.sheetName)}
      onRefresh={onRefresh}
      footer={
        <>
          <OfflineNotice action="import this file" />
          <Button {...action} />
        </>
      }
    >
      <Heading title={title} message={message} />
      {!hasColumnErrors && <ImportCounts record={record} />}
      <DefaultOwnerCard record={record} />
      <ListCard
        icon="grid-outline"
        tone={unusedHeadings.length ? 'warning' : 'success'}
        title={`${formatCount(columns.length - unusedHeadings.length, 'column', 'columns')} matched`}
        subtitle={
          unusedHeadings.length ? `Not used: ${formatList(unusedHeadings)}` : 'Check or change the match'
        }
        onPress={openColumns}
      />
      <ProblemsSection record={record} />
    </ImportStepScreen>
  );
}
