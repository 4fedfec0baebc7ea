import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetDisplayLinkQuery, useListDiningTablesQuery } from '@/common/api/staffApi.generated';
import { ChipBar } from '@/src/components/Chips';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Column } from '@/src/components/layout/Column';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { TWO_COLUMN_MAX_WIDTH } from '@/src/components/layout/TwoColumns';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { AddDiningTablesSheet } from './AddDiningTablesSheet';
import { DiningTableList } from './DiningTableList';
import { DisplayLinkCard } from './DisplayLinkCard';
import { StoreQrCard } from './StoreQrCard';

const SECTIONS = ['store', 'tables', 'display'] as const;

type Section = (typeof SECTIONS)[number];

/** A phone shows one section at a time; the wide layout shows all of them. */
export function StoreQrScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const canManage = useHasPermission('staff.manage');
  const isWide = useIsWide();
  const pollingOptions = usePolling();
  const diningTablesQuery = useListDiningTablesQuery(undefined, pollingOptions);
  const displayLinkQuery = useGetDisplayLinkQuery(undefined, pollingOptions);
  const [selectedSection, setSelectedSection] = useState<Section>('store');
  const [isAdding, setIsAdding] = useState(false);

  const diningTables = diningTablesQuery.data ?? [];
  const isVisible = (section: Section): boolean => isWide || section === selectedSection;
  const hasAddAction = canManage && isVisible('tables') && diningTables.length > 0;
  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`storeQr.tabs.${value}`) }));

  return (
    <Screen
      title={t('storeQr.title')}
      subtitle={store.name}
      toolbar={!isWide && <ChipBar options={sectionOptions} value={selectedSection} onChange={setSelectedSection} />}
      primaryAction={hasAddAction ? { label: t('storeQr.tables.add'), onPress: () => setIsAdding(true) } : undefined}
    >
      <View style={styles.columns}>
        {(isVisible('store') || isVisible('display')) && (
          <Column grow>
            <ScrollContent>
              {isVisible('store') && <StoreQrCard />}
              {isVisible('display') && (
                <QueryState query={displayLinkQuery} skeleton="cards">
                  {({ url }) => <DisplayLinkCard url={url} />}
                </QueryState>
              )}
            </ScrollContent>
          </Column>
        )}
        {isVisible('tables') && (
          <Column grow>
            <QueryState query={diningTablesQuery}>
              {() => (
                <DiningTableList
                  diningTables={diningTables}
                  onAdd={() => setIsAdding(true)}
                  onRefresh={diningTablesQuery.refetch}
                />
              )}
            </QueryState>
          </Column>
        )}
      </View>
      {isAdding && <AddDiningTablesSheet diningTables={diningTables} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, width: '100%', maxWidth: TWO_COLUMN_MAX_WIDTH, alignSelf: 'center', flexDirection: 'row' },
});
