import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useNetwork } from '../../contexts/NetworkContext';
import { useCreateReference } from '../../hooks/useReferencing';
import { createChoiceSchema, moneySchema } from '../../utils/fieldSchemas';
import { formatPence } from '../../utils/money';
import { applicantShape, ORDER_STEP_NAMES, REFERENCE_PRODUCTS } from '../../utils/referencing';
import {
  FormErrorBanner,
  OptionCardsField,
  useUnsavedChangesGuard,
  useZodForm,
  WizardScreen,
} from '../forms';
import { Button, Heading, OfflineNotice } from '../ui';
import ApplicantStep from './ApplicantStep';

const productSchema = z.object({ product: createChoiceSchema('Choose a report.') });
const applicantSchema = productSchema.extend({
  ...applicantShape,
  hasApplicantConsent: z.literal(true, 'Ask the applicant for their consent before you order.'),
});
const applicantWithRentSchema = applicantSchema.extend({
  rentPence: moneySchema.refine((pence) => pence > 0, 'Enter the rent.'),
  rentPeriod: z.string(),
  sharerCount: z.number(),
});
const BLANK_VALUES = {
  product: null,
  applicantName: '',
  applicantEmail: '',
  propertyId: null,
  rentPence: '',
  rentPeriod: 'monthly',
  sharerCount: 1,
  hasApplicantConsent: false,
};

/** The steps before payment. `subject` is `{propertyId?, tenancyId?}`; a tenancy supplies its own rent. */
export default function OrderWizard({ prices, subject, initialValues }) {
  const navigation = useNavigation();
  const { isOnline } = useNetwork();
  const creation = useCreateReference();
  // Null on the first step.
  const [product, setProduct] = useState(null);
  const needsRent = !subject.tenancyId && product !== 'creditOnly';
  const orderSchema = needsRent ? applicantWithRentSchema : applicantSchema;
  const form = useZodForm(product ? orderSchema : productSchema, { ...BLANK_VALUES, ...initialValues });
  const { dirtyFields } = useFormState({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(Object.keys(dirtyFields).some((name) => name !== 'product'));
  const stepIndex = product ? 1 : 0;

  const productOptions = prices.map((price) => ({
    ...REFERENCE_PRODUCTS[price.product],
    value: price.product,
    price: formatPence(price.pricePence),
  }));

  const submitStep = form.createSubmitHandler(async (values) => {
    if (!product) {
      setProduct(values.product);
      return;
    }
    const reference = await creation.mutateAsync({ ...values, ...subject });
    allowLeaving();
    navigation.replace('ReferencePayment', { referenceId: reference.id });
  });

  return (
    <WizardScreen
      title="Order a reference"
      subtitle={REFERENCE_PRODUCTS[product]?.label}
      step={stepIndex + 1}
      stepCount={ORDER_STEP_NAMES.length}
      stepName={ORDER_STEP_NAMES[stepIndex]}
      onStepBack={() => setProduct(null)}
      footer={
        <>
          <OfflineNotice action="order a reference" />
          <FormErrorBanner control={form.control} />
          <Button
            title={product ? 'Continue to payment' : 'Continue'}
            isDisabled={Boolean(product) && !isOnline}
            onPress={submitStep}
          />
        </>
      }
    >
      {product ? (
        <ApplicantStep control={form.control} subject={subject} needsRent={needsRent} />
      ) : (
        <>
          <Heading title="Which checks do you need?" message="One price per applicant, paid by card." />
          <OptionCardsField control={form.control} name="product" label="Report" options={productOptions} />
        </>
      )}
    </WizardScreen>
  );
}
