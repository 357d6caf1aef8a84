import { useState } from 'react';

import { DateField, FormScreen, SelectField, TextField, useZodForm } from '../../components/forms';
import { QueryScreen } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useAssignees, useRepair, useUpdateRepair } from '../../hooks/useMaintenance';
import { getToday } from '../../utils/dates';
import { arrangementsSchema } from '../../utils/repairSchemas';
import { CATEGORY_OPTIONS, URGENCY_OPTIONS } from '../../utils/repairs';
import { ROLE_LABELS } from '../../utils/roles';

const TITLE = 'Arrangements';

export default function MaintenanceEditScreen({ route }) {
  const { query } = useRepair(route.params.requestId);
  const assigneesQuery = useAssignees(route.params.requestId);

  return (
    <QueryScreen query={assigneesQuery} title={TITLE}>
      {({ items: assignees }) => (
        <QueryScreen query={query} title={TITLE}>
          {(repair) => <ArrangementsForm repair={repair} assignees={assignees} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function ArrangementsForm({ repair, assignees }) {
  const { showToast } = useToast();
  const mutation = useUpdateRepair(repair.id);
  const [initialRepair] = useState(repair);
  const form = useZodForm(arrangementsSchema, {
    assigneeId: repair.assigneeId,
    contractorName: repair.contractorName ?? '',
    contractorPhone: repair.contractorPhone ?? '',
    visitDate: repair.visitDate,
    urgency: repair.urgency,
    category: repair.category,
  });
  const { control } = form;

  /** Sends only the edited fields, so that a colleague's concurrent change to another one is kept. */
  async function saveChanges(values) {
    const changes = Object.entries(values).filter(([name, value]) => value !== initialRepair[name]);
    await mutation.mutateAsync(Object.fromEntries(changes));
    showToast('Arrangements saved.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={repair.address1}
      submitLabel="Save"
      offlineAction="save changes"
      onSubmit={saveChanges}
    >
      <DateField
        control={control}
        name="visitDate"
        label="Visit date"
        hint={
          repair.tenancies.length > 0 && 'Tenants are told the date and can see the contractor’s details.'
        }
        minimumDate={getToday()}
        isOptional
      />
      <TextField control={control} name="contractorName" kind="words" label="Contractor" isOptional />
      <TextField
        control={control}
        name="contractorPhone"
        kind="phone"
        label="Contractor’s phone"
        isOptional
        isLast
      />
      <SelectField
        control={control}
        name="assigneeId"
        label="Assigned to"
        placeholder="Nobody yet"
        options={assignees.map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: ROLE_LABELS[role],
        }))}
        isOptional
      />
      <SelectField control={control} name="urgency" label="Urgency" options={URGENCY_OPTIONS} />
      <SelectField control={control} name="category" label="Type of problem" options={CATEGORY_OPTIONS} />
    </FormScreen>
  );
}
