import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EditableItem, OptionChoice, OptionGroup } from '@/common/api/staffApi.generated';
import { formatWithSign } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { showToast } from '@/src/components/feedback/toast';
import { IconButton } from '@/src/components/IconButton';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { Touchable } from '@/src/components/Touchable';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useFormatters } from '@/src/hooks/useFormatters';
import { getSelectionRuleText } from '@/src/i18n/getSelectionRuleText';
import { getMoveActions } from '../utils/getMoveActions';
import { copyOptionGroup } from '../utils/optionGroupForm';
import { CopyOptionsSheet } from './CopyOptionsSheet';
import { OptionGroupSheet } from './OptionGroupSheet';

const MAX_GROUP_COUNT = 20;

type OpenSheet = { type: 'copy' } | { type: 'edit'; group?: OptionGroup };

interface OptionGroupsCardProps {
  groups: OptionGroup[];
  /** The items whose groups can be copied. */
  sourceItems: EditableItem[];
  onChange(groups: OptionGroup[]): void;
}

export function OptionGroupsCard({ groups, sourceItems, onChange }: OptionGroupsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showActionMenu = useActionMenu();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isFull = groups.length >= MAX_GROUP_COUNT;
  const limitMessage = t('menu.options.groupLimit', { maxCount: MAX_GROUP_COUNT });

  function formatChoice({ name, priceDelta, soldOut }: OptionChoice): string {
    const priceText = priceDelta === 0 ? '' : ` ${formatWithSign(priceDelta, formatMoney)}`;
    return name + priceText + (soldOut ? ` (${t('menu.soldOut')})` : '');
  }

  function saveGroup(savedGroup: OptionGroup): void {
    const isNewGroup = groups.every(({ id }) => id !== savedGroup.id);
    onChange(
      isNewGroup ? [...groups, savedGroup] : groups.map((group) => (group.id === savedGroup.id ? savedGroup : group)),
    );
    setSheet(null);
  }

  function copyGroups({ optionGroups }: EditableItem): void {
    if (groups.length + optionGroups.length > MAX_GROUP_COUNT) {
      showToast(limitMessage, 'warning');
      return;
    }
    onChange([...groups, ...optionGroups.map(copyOptionGroup)]);
    setSheet(null);
  }

  function showGroupActions(group: OptionGroup): void {
    const otherGroups = groups.filter(({ id }) => id !== group.id);
    showActionMenu(
      [
        { label: t('menu.options.editGroup'), onPress: () => setSheet({ type: 'edit', group }) },
        ...getMoveActions(t, groups, group.id, onChange),
        { label: t('menu.options.removeGroup'), isDestructive: true, onPress: () => onChange(otherGroups) },
      ],
      group.name,
    );
  }

  return (
    <Card title={t('menu.options.title')}>
      {groups.length === 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('menu.options.hint')}
        </AppText>
      )}
      {groups.map((group) => (
        <Fragment key={group.id}>
          <Divider />
          <Row>
            <Touchable style={styles.summary} onPress={() => setSheet({ type: 'edit', group })}>
              <AppText variant="bodyStrong">{group.name}</AppText>
              <AppText variant="caption" color="primary">
                {getSelectionRuleText(t, group)}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={3}>
                {group.choices.map(formatChoice).join(' · ')}
              </AppText>
            </Touchable>
            <IconButton
              icon="dots-vertical"
              label={t('menu.actionsFor', { name: group.name })}
              onPress={() => showGroupActions(group)}
            />
          </Row>
        </Fragment>
      ))}
      {isFull ? (
        <AppText variant="detail" color="textSecondary">
          {limitMessage}
        </AppText>
      ) : (
        <Button
          variant="tinted"
          icon="plus"
          label={t('menu.options.addGroup')}
          onPress={() => setSheet({ type: 'edit' })}
        />
      )}
      {!isFull && sourceItems.length > 0 && (
        <Button
          variant="text"
          icon="content-copy"
          label={t('menu.options.copy')}
          onPress={() => setSheet({ type: 'copy' })}
        />
      )}
      {sheet?.type === 'edit' && (
        <OptionGroupSheet group={sheet.group} onSave={saveGroup} onClose={() => setSheet(null)} />
      )}
      {sheet?.type === 'copy' && (
        <CopyOptionsSheet items={sourceItems} onSelect={copyGroups} onClose={() => setSheet(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: 2 } });
