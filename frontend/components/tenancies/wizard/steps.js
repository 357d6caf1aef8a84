import { z } from 'zod';

import { createOptionalTextSchema } from '../../../utils/fieldSchemas';
import { createTenantSchema, termsShape, toTenantValues, toTermsValues } from '../../../utils/tenancySchemas';
import ReferencingStep from '../../referencing/ReferencingStep';
import AgreementStep from './AgreementStep';
import ExistingAgreementStep from './ExistingAgreementStep';
import InviteStep from './InviteStep';
import TenantsStep from './TenantsStep';
import TermsStep from './TermsStep';

const optionalStringSchema = z.string().nullable();

/**
 * Return the wizard's steps. A step's `Body` gets `control`, `nation`, `isHmo` and, once saved, `tenancy`.
 * `shape` declares its fields. The tenancy is saved when the last step that has fields is submitted.
 */
export function getWizardSteps({ isAlreadySigned }) {
  const tenantsShape = { tenants: z.array(createTenantSchema({ isEmailOptional: isAlreadySigned })) };
  const existingAgreementShape = {
    firstRentIncreaseDate: optionalStringSchema,
    lastRentIncreaseDate: optionalStringSchema,
    allowsEmailService: z.boolean(),
    agreementFileId: optionalStringSchema,
  };

  return [
    { key: 'tenants', name: 'Tenant details', Body: TenantsStep, shape: tenantsShape },
    ...(isAlreadySigned ? [] : [{ key: 'referencing', name: 'Referencing', Body: ReferencingStep }]),
    {
      key: 'terms',
      name: 'Rent and deposit',
      Body: TermsStep,
      shape: { ...termsShape, roomName: createOptionalTextSchema(60) },
    },
    isAlreadySigned
      ? {
          key: 'existingAgreement',
          name: 'Agreement',
          Body: ExistingAgreementStep,
          shape: existingAgreementShape,
        }
      : { key: 'agreement', name: 'Agreement', Body: AgreementStep },
    { key: 'invite', name: 'Invite', Body: InviteStep },
  ];
}

/** Return the form values of every step for `tenancy`, or blank ones. */
export function toWizardValues(tenancy) {
  return {
    isAlreadySigned: tenancy?.isAlreadySigned ?? false,
    tenants: tenancy ? tenancy.tenants.map(toTenantValues) : [toTenantValues()],
    ...toTermsValues(tenancy),
    roomName: tenancy?.roomName ?? '',
    firstRentIncreaseDate: null,
    lastRentIncreaseDate: null,
    allowsEmailService: false,
    agreementFileId: null,
  };
}
