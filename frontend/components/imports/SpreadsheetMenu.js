import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../contexts/ToastContext';
import { useWorkbookSharing } from '../../hooks/useImports';
import { ActionSheet, useDisclosure } from '../modals';
import { IconButton } from '../ui';

export default function SpreadsheetMenu() {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { showToast } = useToast();
  const { shareExport, shareTemplate, isPending } = useWorkbookSharing();

  function exportPortfolio() {
    showToast('Preparing your spreadsheet…', 'info');
    shareExport();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Import or export"
        isDisabled={isPending}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.sheetProps}
        title="Import or export"
        actions={[
          {
            icon: 'cloud-upload-outline',
            title: 'Import a spreadsheet',
            subtitle: 'Add many homes and tenants at once',
            onPress: () => navigation.navigate('ImportUpload'),
          },
          {
            icon: 'download-outline',
            title: 'Export your portfolio',
            subtitle: 'Homes and current tenants, for Excel',
            onPress: exportPortfolio,
          },
          {
            icon: 'document-text-outline',
            title: 'Share the template',
            subtitle: 'An empty sheet to fill in',
            onPress: shareTemplate,
          },
        ]}
      />
    </>
  );
}
