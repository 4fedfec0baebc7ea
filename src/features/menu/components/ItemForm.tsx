import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteItemMutation, type EditableItem, type EditableMenu } from '@/common/api/staffApi.generated';
import { parseAmount } from '@/common/money';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { FieldError } from '@/src/components/form/Field';
import { SelectField } from '@/src/components/form/SelectField';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { TextField } from '@/src/components/form/TextField';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListCard } from '@/src/components/ListCard';
import { ValueRow } from '@/src/components/ValueRow';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { bindTextField } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useSubmit } from '@/src/hooks/useSubmit';
import { useItemForm } from '../hooks/useItemForm';
import type { ItemFormValues } from '../utils/itemForm';
import { returnToMenu } from '../utils/menuNavigation';
import { OptionGroupsCard } from './OptionGroupsCard';
import { PhotoCard } from './PhotoCard';

function ProfitHint({ values }: { values: ItemFormValues }): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney } = useFormatters();
  const price = parseAmount(values.price, currencyDigits);
  const cost = parseAmount(values.cost, currencyDigits);
  return price === null || cost === null ? (
    <AppText variant="detail" color="textSecondary">
      {t('menu.item.costHint')}
    </AppText>
  ) : (
    <ValueRow
      label={t('menu.item.profit')}
      value={formatMoney(price - cost)}
      color={price < cost ? 'error' : 'success'}
    />
  );
}

interface ItemFormProps {
  menu: EditableMenu;
  item: EditableItem | undefined;
  defaultCategoryId: string;
}

export function ItemForm({ menu, item, defaultCategoryId }: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteItem] = useDeleteItemMutation();

  function closeForm(): void {
    // A slow request can finish after the user has left this screen.
    if (navigation.isFocused()) {
      returnToMenu();
    }
  }

  const form = useItemForm(item, defaultCategoryId, closeForm);
  const deletion = useSubmit(async (_idempotencyHeader, { id, name }: EditableItem) => {
    const isConfirmed = await confirm({
      title: t('menu.deleteTitle', { name }),
      message: t('menu.item.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteItem({ itemId: id }).unwrap();
      showToast(t('menu.deleted', { name }));
      closeForm();
    }
  });
  const isBusy = form.isSubmitting || deletion.isSubmitting;
  useDiscardGuard(form.dirty && !isBusy);

  return (
    <Screen
      title={t(item ? 'menu.item.editTitle' : 'menu.item.newTitle')}
      subtitle={item?.name}
      headerActions={
        item && (
          <IconButton
            isOnHeader
            icon="trash-can-outline"
            label={t('menu.item.delete')}
            disabled={isBusy}
            onPress={() => deletion.submit(item)}
          />
        )
      }
      footer={
        <Column grow gap="sm">
          {form.submitCount > 0 && !form.isValid && <FieldError message={t('menu.item.invalid')} />}
          <Button label={t('menu.item.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </Column>
      }
    >
      <ScrollContent>
        <Card>
          <TextField label={t('menu.item.name')} maxLength={80} {...bindTextField(form, 'name')} />
          <SelectField
            label={t('menu.item.category')}
            options={menu.categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={form.values.categoryId}
            onChange={(categoryId) => form.setFieldValue('categoryId', categoryId)}
          />
          <Row gap="md" align="flex-start">
            <AmountField grow label={t('menu.item.price')} {...bindTextField(form, 'price')} />
            <AmountField
              grow
              label={t('menu.item.cost')}
              placeholder={t('menu.item.optional')}
              {...bindTextField(form, 'cost')}
            />
          </Row>
          <ProfitHint values={form.values} />
        </Card>
        <PhotoCard photo={form.values.photo} onChange={(photo) => form.setFieldValue('photo', photo)} />
        <Card>
          <TextField
            multiline
            label={t('menu.item.description')}
            placeholder={t('menu.item.optional')}
            maxLength={500}
            {...bindTextField(form, 'description')}
          />
          <TextField
            label={t('menu.item.allergens')}
            placeholder={t('menu.item.allergensPlaceholder')}
            maxLength={200}
            {...bindTextField(form, 'allergens')}
          />
        </Card>
        <OptionGroupsCard
          groups={form.values.optionGroups}
          sourceItems={menu.items.filter(({ id, optionGroups }) => id !== item?.id && optionGroups.length > 0)}
          onChange={(groups) => form.setFieldValue('optionGroups', groups)}
        />
        <ListCard>
          <SwitchRow
            label={t('menu.soldOut')}
            description={t('menu.item.soldOutHint')}
            value={form.values.soldOut}
            onChange={(soldOut) => form.setFieldValue('soldOut', soldOut)}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
