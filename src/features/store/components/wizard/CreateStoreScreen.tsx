import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateStoreMutation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { useConfirmDiscard } from '@/src/components/feedback/ConfirmProvider';
import { playHaptic } from '@/src/components/feedback/toast';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useSubmit } from '@/src/hooks/useSubmit';
import { detailsSchema, getDeviceRegion } from '../../utils/detailsForm';
import { DEFAULT_HOURS_VALUES, hoursSchema, toOpeningHours } from '../../utils/hoursForm';
import {
  DEFAULT_DELIVERY_AREA,
  deliveryAreaSchema,
  toDeliveryArea,
  toDeliveryAreaValues,
  type DeliveryArea,
} from '../../utils/deliveryAreaForm';
import { ContactFields } from '../fields/ContactFields';
import { DeliveryAreaFields } from '../fields/DeliveryAreaFields';
import { RegionCard } from '../fields/RegionCard';
import { HoursFields } from '../hours/HoursFields';
import { STEP_NAMES, WizardStep, type StepName } from './WizardStep';

export function CreateStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [stepName, setStepName] = useState<StepName>('details');
  const [createStore, { isLoading, isSuccess, originalArgs }] = useCreateStoreMutation();

  const detailsForm = useForm({
    initialValues: { ownerName: '', name: '', address: '', phone: '', ...getDeviceRegion() },
    validationSchema: detailsSchema.shape({ ownerName: createRequiredTextSchema() }),
    onSubmit: async () => setStepName('hours'),
  });
  const hoursForm = useForm({
    initialValues: DEFAULT_HOURS_VALUES,
    validationSchema: hoursSchema,
    onSubmit: async () => setStepName('deliveryArea'),
  });
  const creation = useSubmit(async (idempotencyHeader, deliveryArea: DeliveryArea) => {
    const { days, businessDayStartTime } = hoursForm.values;
    const body = { ...detailsForm.values, openingHours: toOpeningHours(days), businessDayStartTime, ...deliveryArea };
    await createStore({ ...idempotencyHeader, body }).unwrap();
    playHaptic('success');
  });
  const deliveryAreaForm = useForm({
    initialValues: toDeliveryAreaValues(DEFAULT_DELIVERY_AREA),
    validationSchema: deliveryAreaSchema,
    onSubmit: (values) => creation.submit(toDeliveryArea(values)),
  });

  // After success the buttons stay busy until the refetched session replaces this screen with the board.
  const isCreating = isLoading || isSuccess;
  const isDeliverySkipped = originalArgs?.body.coordinates === null;
  const previousStepName = STEP_NAMES[STEP_NAMES.indexOf(stepName) - 1];

  usePreventRemove(detailsForm.dirty && !isCreating, async ({ data }) => {
    if (previousStepName) {
      setStepName(previousStepName);
    } else if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  const footer =
    stepName === 'deliveryArea' ? (
      <>
        <Button
          grow={1}
          variant="neutral"
          label={t('store.wizard.skip')}
          isLoading={isCreating && isDeliverySkipped}
          disabled={isCreating && !isDeliverySkipped}
          onPress={() => creation.submit(DEFAULT_DELIVERY_AREA)}
        />
        <Button
          grow={2}
          label={t('store.wizard.submit')}
          isLoading={isCreating && !isDeliverySkipped}
          disabled={isCreating && isDeliverySkipped}
          onPress={deliveryAreaForm.submitForm}
        />
      </>
    ) : (
      <Button
        grow={1}
        label={t('common.continue')}
        onPress={stepName === 'details' ? detailsForm.submitForm : hoursForm.submitForm}
      />
    );

  return (
    <WizardStep
      stepName={stepName}
      footer={footer}
      onBack={() => (previousStepName ? setStepName(previousStepName) : router.dismissTo('/welcome'))}
    >
      {stepName === 'details' && (
        <>
          <Card>
            <ContactFields form={detailsForm} />
            <TextField
              label={t('store.details.ownerName')}
              autoCapitalize="words"
              autoComplete="name"
              maxLength={80}
              {...bindTextField(detailsForm, 'ownerName')}
            />
          </Card>
          <RegionCard form={detailsForm} />
        </>
      )}
      {stepName === 'hours' && <HoursFields form={hoursForm} />}
      {stepName === 'deliveryArea' && (
        <Card>
          <DeliveryAreaFields form={deliveryAreaForm} />
        </Card>
      )}
    </WizardStep>
  );
}
