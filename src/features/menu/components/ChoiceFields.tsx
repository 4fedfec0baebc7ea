import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { AmountField } from '@/src/components/form/AmountField';
import { TextField } from '@/src/components/form/TextField';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { bindTextField, type Form } from '@/src/hooks/useForm';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';
import { getMoveActions } from '../utils/getMoveActions';
import {
  clampSelections,
  createEmptyChoiceValues,
  type ChoiceFormValues,
  type OptionGroupFormValues,
} from '../utils/optionGroupForm';

const MAX_CHOICE_COUNT = 50;
const AMOUNT_FIELD_WIDTH = 108;

export function ChoiceFields({ form }: { form: Form<OptionGroupFormValues> }): ReactNode {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const { choices } = form.values;
  const getChoiceLabel = (index: number): string => t('menu.options.choiceName', { number: index + 1 });

  function setChoices(newChoices: ChoiceFormValues[]): void {
    void form.setValues(clampSelections({ ...form.values, choices: newChoices }));
  }

  function showChoiceActions({ id, name, soldOut, isNegative }: ChoiceFormValues, index: number): void {
    showActionMenu(
      [
        {
          label: t(soldOut ? 'menu.options.markAvailable' : 'menu.options.markSoldOut'),
          onPress: () => form.setFieldValue(`choices.${index}.soldOut`, !soldOut),
        },
        {
          label: t(isNegative ? 'menu.options.raisePrice' : 'menu.options.lowerPrice'),
          onPress: () => form.setFieldValue(`choices.${index}.isNegative`, !isNegative),
        },
        ...getMoveActions(t, choices, id, setChoices),
        choices.length > 1 && {
          label: t('common.remove'),
          isDestructive: true,
          onPress: () => setChoices(choices.filter((choice) => choice.id !== id)),
        },
      ],
      name || getChoiceLabel(index),
    );
  }

  return (
    <Column gap="sm">
      <Row>
        <AppText grow variant="label">
          {t('menu.options.choices')}
        </AppText>
        <View style={styles.amountColumn}>
          <AppText variant="label">{t('menu.options.priceChange')}</AppText>
        </View>
      </Row>
      {choices.map((choice, index) => (
        <Row key={choice.id} align="flex-start">
          <TextField
            grow
            isLabelHidden
            label={getChoiceLabel(index)}
            placeholder={getChoiceLabel(index)}
            hint={choice.soldOut ? t('menu.soldOut') : undefined}
            maxLength={80}
            {...bindTextField(form, `choices.${index}.name`)}
          />
          <View style={styles.amountColumn}>
            <AmountField
              grow
              isLabelHidden
              label={t('menu.options.choicePrice', { number: index + 1 })}
              icon={choice.isNegative ? 'minus' : 'plus'}
              trailing={null}
              {...bindTextField(form, `choices.${index}.amount`)}
            />
            <IconButton
              icon="dots-vertical"
              label={t('menu.actionsFor', { name: getChoiceLabel(index) })}
              onPress={() => showChoiceActions(choice, index)}
            />
          </View>
        </Row>
      ))}
      {choices.length < MAX_CHOICE_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('menu.options.addChoice')}
          onPress={() => setChoices([...choices, createEmptyChoiceValues()])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  amountColumn: { width: AMOUNT_FIELD_WIDTH + MIN_TOUCH_SIZE, flexDirection: 'row', marginRight: -spacing.md },
});
