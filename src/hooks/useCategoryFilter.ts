import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/common/api/staffApi.generated';
import type { Option } from '../components/Chips';

export const ALL_CATEGORIES = 'all';

export interface CategoryFilter {
  /** Undefined while every category is shown. */
  categoryId: string | undefined;
  options: Option<string>[];
  value: string;
  onChange(value: string): void;
}

/** The state of a ChipBar of menu categories. It falls back to all categories if the selected one is deleted. */
export function useCategoryFilter(categories: Category[]): CategoryFilter {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(ALL_CATEGORIES);
  const categoryId = categories.find(({ id }) => id === selectedValue)?.id;
  const categoryOptions = categories.map(({ id, name }) => ({ value: id, label: name }));
  return {
    categoryId,
    options: [{ value: ALL_CATEGORIES, label: t('common.all') }, ...categoryOptions],
    value: categoryId ?? ALL_CATEGORIES,
    onChange: setSelectedValue,
  };
}
