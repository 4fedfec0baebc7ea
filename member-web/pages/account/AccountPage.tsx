import { mdiStarOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useGetMemberAccountQuery } from '@/common/api/memberApi.generated';
import { SuccessBanner } from '../../components/Banner';
import { Card, ListCard, ListRow } from '../../components/Card';
import { CouponsSection } from '../../components/coupons/CouponsSection';
import { RewardsSection } from '../../components/coupons/RewardsSection';
import { IconTile } from '../../components/Icon';
import { InboxButton } from '../../components/inbox/InboxButton';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { RegistrationForm } from '../../components/RegistrationForm';
import { ReservationsSection } from '../../components/reservations/ReservationsSection';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useStorefront } from '../../hooks/useStorefront';
import { AccountSettings } from './AccountSettings';
import { MemberCard } from './MemberCard';
import { OrderHistory } from './OrderHistory';
import { SessionActions } from './SessionActions';
import { UnverifiedDeviceCard } from './UnverifiedDeviceCard';

function SignedInAccount({ onDeleted }: { onDeleted(): void }): ReactNode {
  const accountQuery = useGetMemberAccountQuery(undefined, POLLING_OPTIONS);
  return (
    <QueryState query={accountQuery} skeletonVariant="account">
      {(account) => (
        <>
          <MemberCard account={account} />
          {!account.isVerified && <UnverifiedDeviceCard hasMemberPin={account.hasMemberPin} />}
          <RewardsSection />
          <CouponsSection />
          <ReservationsSection />
          <OrderHistory isVerified={account.isVerified} />
          <AccountSettings account={account} />
          <SessionActions account={account} onDeleted={onDeleted} />
        </>
      )}
    </QueryState>
  );
}

export default function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const storefront = useStorefront();
  const isSignedIn = useIsSignedIn();
  // Ending the session resets the API cache, which remounts the page, so the URL carries the deletion's outcome.
  const [searchParams, setSearchParams] = useSearchParams();
  return (
    <Page
      header={
        <PageHeader
          title={t('common.tabs.account')}
          actions={isSignedIn ? <InboxButton /> : <LanguageSwitch variant="header" />}
        />
      }
    >
      <PageContent>
        {isSignedIn ? (
          <SignedInAccount onDeleted={() => setSearchParams({ deleted: 'true' }, { replace: true })} />
        ) : (
          <>
            {searchParams.has('deleted') && <SuccessBanner>{t('account.deletion.done')}</SuccessBanner>}
            <ListCard>
              <ListRow
                leading={<IconTile path={mdiStarOutline} />}
                title={t('common.registration.title', { storeName: storefront.name })}
                subtitle={t('account.benefits')}
              />
            </ListCard>
            <Card>
              <RegistrationForm onRegistered={() => setSearchParams({}, { replace: true })} />
            </Card>
          </>
        )}
      </PageContent>
    </Page>
  );
}
