import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OptionGroup } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { FormSheet } from '@/src/components/form/FormSheet';
import { Stepper } from '@/src/components/form/Stepper';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { TextField } from '@/src/components/form/TextField';
import { Row } from '@/src/components/layout/Row';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import {
  clampSelections,
  createEmptyGroupValues,
  createOptionGroupSchema,
  toOptionGroup,
  toOptionGroupValues,
} from '../utils/optionGroupForm';
import { ChoiceFields } from './ChoiceFields';

function StepperRow(props: ComponentProps<typeof Stepper>): ReactNode {
  return (
    <Row>
      <AppText grow variant="bodyStrong">
        {props.name}
      </AppText>
      <Stepper {...props} />
    </Row>
  );
}

interface OptionGroupSheetProps {
  /** The group to edit. Without it the sheet creates one. */
  group: OptionGroup | undefined;
  onSave(group: OptionGroup): void;
  onClose(): void;
}

export function OptionGroupSheet({ group, onSave, onClose }: OptionGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const form = useForm({
    initialValues: group ? toOptionGroupValues(group, currencyDigits) : createEmptyGroupValues(),
    validationSchema: createOptionGroupSchema(currencyDigits),
    onSubmit: async (values) => onSave(toOptionGroup(values, currencyDigits)),
  });
  const { minSelections, maxSelections, choices } = form.values;
  return (
    <FormSheet
      title={t(group ? 'menu.options.editGroup' : 'menu.options.addGroup')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('menu.options.groupName')}
        placeholder={t('menu.options.groupNamePlaceholder')}
        maxLength={80}
        {...bindTextField(form, 'name')}
      />
      <ChoiceFields form={form} />
      <SwitchRow
        label={t('menu.options.required')}
        value={minSelections > 0}
        onChange={(isRequired) => form.setFieldValue('minSelections', isRequired ? 1 : 0)}
      />
      {minSelections > 0 && maxSelections > 1 && (
        <StepperRow
          name={t('menu.options.minSelections')}
          value={minSelections}
          min={1}
          max={maxSelections}
          onChange={(count) => form.setFieldValue('minSelections', count)}
        />
      )}
      {choices.length > 1 && (
        <StepperRow
          name={t('menu.options.maxSelections')}
          value={maxSelections}
          min={1}
          max={choices.length}
          onChange={(count) => form.setValues(clampSelections({ ...form.values, maxSelections: count }))}
        />
      )}
    </FormSheet>
  );
}
