import { useFormState } from 'react-hook-form';

import { useDialog } from '../../../contexts/DialogContext';
import { useUpdateTenancy } from '../../../hooks/useTenancies';
import { formatHomeName } from '../../../utils/tenancies';
import { pickDirtyValues } from '../../../utils/tenancySchemas';
import { useUnsavedChangesGuard } from '../../forms';
import { toWizardValues } from './steps';
import useWizardForm from './useWizardForm';
import TenancyStepScreen from './TenancyStepScreen';

const VOID_SIGNATURES_DIALOG = {
  title: 'Change the agreement?',
  message:
    'It is out for signing. Any signatures so far will be cancelled, and you will need to send it again.',
  confirmLabel: 'Save changes',
  isDestructive: true,
};

/** The wizard for a tenancy that the server has. It opens at `stepKey`, or at the first unfinished step. */
export default function SavedTenancyWizard({ tenancy, stepKey }) {
  const { confirm } = useDialog();
  const updateMutation = useUpdateTenancy(tenancy.id);
  const wizard = useWizardForm({
    initialValues: toWizardValues(tenancy),
    initialStepKey: stepKey ?? (tenancy.status === 'draft' ? 'agreement' : 'invite'),
    onSave: saveChanges,
  });
  const { isDirty, dirtyFields } = useFormState({ control: wizard.form.control });
  useUnsavedChangesGuard(isDirty);

  async function saveChanges(body) {
    if (!isDirty) return true;
    if (tenancy.status === 'awaitingSignature' && !(await confirm(VOID_SIGNATURES_DIALOG))) return false;
    const changes = pickDirtyValues(body, dirtyFields);
    wizard.form.reset(toWizardValues(await updateMutation.mutateAsync(changes)));
    return true;
  }

  return (
    <TenancyStepScreen
      wizard={wizard}
      nation={tenancy.nation}
      tenancy={tenancy}
      title="Set up tenancy"
      subtitle={formatHomeName(tenancy)}
      saveLabel="Save and continue"
    />
  );
}
