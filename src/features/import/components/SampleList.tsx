import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberImportPreview } from '@/common/api/staffApi.generated';
import { formatBirthday } from '@/common/birthdays';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { ImportPreview } from '../utils/importApi';

/** The first records as they will be saved. */
export function SampleList({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatMoney, formatPhone } = useFormatters();

  function describeMember({ phone, birthday }: MemberImportPreview['sampleMembers'][number]): string {
    return birthday ? `${formatPhone(phone)}\n${formatBirthday(birthday, i18n.language)}` : formatPhone(phone);
  }

  return (
    <>
      <SectionTitle title={t('imports.samplesTitle')} />
      <ListCard>
        {'sampleMembers' in preview
          ? preview.sampleMembers.map((member) => (
              <ListRow
                key={member.rowNumber}
                title={member.name}
                subtitle={describeMember(member)}
                leading={<Avatar name={member.name} />}
                trailing={
                  <Column align="flex-end">
                    <AppText variant="amount">{formatMoney(member.balance)}</AppText>
                    <AppText variant="caption" color="textSecondary">
                      {t('common.points', { count: member.points })}
                    </AppText>
                  </Column>
                }
              />
            ))
          : preview.sampleItems.map((item, index) => (
              <ListRow
                key={index}
                title={item.name}
                subtitle={[item.categoryName, ...item.choiceNames].join(' · ')}
                leading={<IconTile icon="silverware-fork-knife" />}
                trailing={<AppText variant="amount">{formatMoney(item.price)}</AppText>}
              />
            ))}
      </ListCard>
    </>
  );
}
