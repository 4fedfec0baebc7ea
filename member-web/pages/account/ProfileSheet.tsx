import { mdiChevronDown } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMemberAccountMutation, type MemberAccount } from '@/common/api/memberApi.generated';
import { DAY_OPTIONS, isBirthdayValid, joinBirthday, listMonthOptions, splitBirthday } from '@/common/birthdays';
import { FormSheet } from '../../components/FormSheet';
import { Icon } from '../../components/Icon';
import { FieldError, TextField } from '../../components/TextField';
import { useSubmit } from '../../hooks/useSubmit';
import styles from './ProfileSheet.module.css';

const BIRTHDAY_PARTS = ['month', 'day'] as const;

export function ProfileSheet({ account, onClose }: { account: MemberAccount; onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const [updateAccount] = useUpdateMemberAccountMutation();
  const [name, setName] = useState(account.name);
  const [birthday, setBirthday] = useState(splitBirthday(account.birthday));
  const [isValidationShown, setIsValidationShown] = useState(false);
  const submission = useSubmit(async () => {
    await updateAccount({ body: { name, birthday: joinBirthday(birthday.month, birthday.day) } }).unwrap();
    onClose();
  });
  const hasName = name.trim() !== '';
  const hasValidBirthday = isBirthdayValid(birthday.month, birthday.day);
  const optionsByPart = { month: listMonthOptions(i18n.language), day: DAY_OPTIONS };

  function handleSubmit(): void {
    setIsValidationShown(true);
    if (hasName && hasValidBirthday) {
      void submission.submit();
    }
  }

  return (
    <FormSheet
      title={t('account.profile.title')}
      submitLabel={t('common.save')}
      isSubmitting={submission.isSubmitting}
      error={submission.error}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        label={t('common.registration.name')}
        autoComplete="name"
        maxLength={80}
        value={name}
        errorMessage={isValidationShown && !hasName ? t('common.registration.nameRequired') : undefined}
        onChangeText={setName}
      />
      <fieldset className={styles.birthday}>
        <legend>{t('account.profile.birthday')}</legend>
        {BIRTHDAY_PARTS.map((part) => (
          <span key={part} className={styles.select}>
            <select
              aria-label={t(`account.profile.${part}`)}
              value={birthday[part]}
              onChange={(event) => setBirthday({ ...birthday, [part]: event.target.value })}
            >
              <option value="">{t(`account.profile.${part}`)}</option>
              {optionsByPart[part].map(({ value, label }) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
            <Icon path={mdiChevronDown} />
          </span>
        ))}
      </fieldset>
      <FieldError message={isValidationShown && !hasValidBirthday ? t('account.profile.birthdayInvalid') : undefined} />
      <p className={styles.hint}>{t('account.profile.phoneHint', { digits: account.phone.slice(-4) })}</p>
    </FormSheet>
  );
}
