import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useUpdateMoveInChecklist } from '../../hooks/useCompliance';
import { getToday } from '../../utils/dates';
import { DateField, FormSheet, useZodForm } from '../forms';
import { useDisclosure } from '../modals';
import { AppText } from '../ui';
import MoveInDutyRow from './MoveInDutyRow';
import { MOVE_IN_DUTIES } from './moveInDuties';
import SendCertificateButton from './SendCertificateButton';

const dutySchema = z.record(z.string(), z.string().nullable());

/** A duty that opens a sheet in which to record its date. */
export default function RecordableDutyRow({ tenancy, item, record }) {
  const { dateField, dateLabel, guidance, certificateKind } = MOVE_IN_DUTIES[item.key];
  const hasFollowUp = item.key === 'rightToRent';
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const updateChecklist = useUpdateMoveInChecklist(tenancy.id);
  const form = useZodForm(dutySchema, {});

  function openSheet() {
    form.reset({
      [dateField]: item.doneDate ?? getToday(),
      ...(hasFollowUp && { rightToRentFollowUpDate: record.rightToRentFollowUpDate }),
    });
    sheet.open();
  }

  function openUpload() {
    sheet.close();
    navigation.navigate('CertificateUpload', { propertyId: tenancy.propertyId, kind: certificateKind });
  }

  return (
    <>
      <MoveInDutyRow tenancy={tenancy} item={item} onPress={openSheet} />
      <FormSheet
        {...sheet.sheetProps}
        form={form}
        title={item.label}
        submitLabel="Save"
        onSubmit={updateChecklist.mutateAsync}
      >
        <AppText>{guidance}</AppText>
        {Boolean(certificateKind) && (
          <SendCertificateButton
            tenancy={tenancy}
            kind={certificateKind}
            onSent={sheet.close}
            onUpload={openUpload}
          />
        )}
        <DateField
          control={form.control}
          name={dateField}
          label={dateLabel}
          maximumDate={getToday()}
          isOptional={Boolean(record[dateField])}
        />
        {hasFollowUp && (
          <DateField
            control={form.control}
            name="rightToRentFollowUpDate"
            label="Check again by"
            hint="Only if someone’s right to rent is time-limited."
            isOptional
          />
        )}
      </FormSheet>
    </>
  );
}
