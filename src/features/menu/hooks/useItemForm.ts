import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  staffApi,
  useCreateItemMutation,
  useDeleteItemPhotoMutation,
  useUpdateItemMutation,
  type EditableItem,
  type SetItemPhotoApiArg,
  type SetItemPhotoApiResponse,
} from '@/common/api/staffApi.generated';
import { useAdapters } from '@/src/adapters/adapters';
import { showToast } from '@/src/components/feedback/toast';
import { getChangedFields } from '@/src/components/form/getChangedFields';
import { useForm, type Form } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import {
  createEmptyItemValues,
  createItemSchema,
  mergeSoldOutChoices,
  toItemFields,
  toItemFormValues,
  type ItemFormValues,
} from '../utils/itemForm';

// The generated setItemPhoto endpoint does not accept FormData.
const { useUploadItemPhotoMutation } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    uploadItemPhoto: build.mutation<SetItemPhotoApiResponse, Omit<SetItemPhotoApiArg, 'body'> & { body: FormData }>({
      query: ({ itemId, body }) => ({
        url: `/items/${itemId}/photo`,
        method: 'PUT',
        headers: { 'Content-Type': 'multipart/form-data' },
        body,
      }),
      invalidatesTags: ['Menu'],
    }),
  }),
});

/** Edits `item`, or creates an item in `categoryId` if `item` is undefined. */
export function useItemForm(
  item: EditableItem | undefined,
  categoryId: string,
  onSaved: () => void,
): Form<ItemFormValues> {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { createUploadBody } = useAdapters();
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const [uploadItemPhoto] = useUploadItemPhotoMutation();
  const [deleteItemPhoto] = useDeleteItemPhotoMutation();
  // Changes are measured from the values at mount, not from an `item` that has been refetched since.
  const [initialValues] = useState(item ? toItemFormValues(item, currencyDigits) : createEmptyItemValues(categoryId));

  async function savePhoto(itemId: string, photo: ItemFormValues['photo']): Promise<void> {
    if (photo && 'uri' in photo) {
      await uploadItemPhoto({ itemId, body: await createUploadBody(photo) }).unwrap();
    } else if (!photo && initialValues.photo) {
      await deleteItemPhoto({ itemId }).unwrap();
    }
  }

  return useForm({
    initialValues,
    validationSchema: createItemSchema(currencyDigits),
    onSubmit: async (values, idempotencyHeader) => {
      const fields = toItemFields(values, currencyDigits);
      const changes = getChangedFields(toItemFields(initialValues, currencyDigits), fields);
      if (item && changes.optionGroups) {
        changes.optionGroups = mergeSoldOutChoices(initialValues.optionGroups, changes.optionGroups, item.optionGroups);
      }
      const { id, name } = item
        ? await updateItem({ itemId: item.id, body: changes }).unwrap()
        : await createItem({ ...idempotencyHeader, body: fields }).unwrap();
      try {
        await savePhoto(id, values.photo);
        showToast(t('menu.item.saved', { name }));
      } catch {
        showToast(t('menu.photo.uploadFailed', { name }), 'warning');
      }
      onSaved();
    },
  });
}
