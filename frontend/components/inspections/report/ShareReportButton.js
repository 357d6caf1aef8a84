import { useToast } from '../../../contexts/ToastContext';
import { useShareReport } from '../../../hooks/useInspections';
import { WHOLE_HOUSE } from '../../../utils/documents';
import ShareWithTenantsSheet from '../../maintenance/ShareWithTenantsSheet';
import useAudienceOptions from '../../maintenance/useAudienceOptions';
import { useDisclosure } from '../../modals';
import { Button } from '../../ui';

/** The button is hidden once every current tenancy has the report. */
export default function ShareReportButton({ inspection }) {
  const { showToast } = useToast();
  const sheet = useDisclosure();
  const mutation = useShareReport(inspection.id);
  const options = useAudienceOptions(inspection.propertyId).filter(
    ({ value }) => !inspection.sharedTenancyIds.includes(value),
  );
  const title = inspection.sharedWithTenant ? 'Share with more tenants' : 'Share with tenants';

  async function shareReport(body) {
    await mutation.mutateAsync(body);
    showToast('Report shared.');
  }

  return (
    <>
      {options.some(({ value }) => value !== WHOLE_HOUSE) && (
        <Button title={title} icon="people-outline" variant="secondary" onPress={sheet.open} />
      )}
      <ShareWithTenantsSheet
        {...sheet.sheetProps}
        title={title}
        options={options}
        message="They will see every room’s notes and photos, and can comment."
        onShare={shareReport}
      />
    </>
  );
}
