import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UpsellSheet } from '@/src/components/billing/upsell-sheet.component';
import { DmxOutputRow } from '@/src/components/dmx/dmx-output-row.component';
import { FixtureFormSheet } from '@/src/components/dmx/fixture-form-sheet.component';
import { FixtureList } from '@/src/components/dmx/fixture-list.component';
import { NodeList } from '@/src/components/dmx/node-list.component';
import { LocalNetworkCard } from '@/src/components/network/local-network-card.component';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { Page } from '@/src/components/ui/page.component';
import { suggestPatch } from '@/src/libs/dmx/fixture';
import { addFixture, checkFixtureLimit } from '@/src/store/dmx.actions';
import { useBillingStore } from '@/src/store/useBillingStore';
import { setDmxPageVisible } from '@/src/store/useDmxStatusStore';
import { useDmxStore } from '@/src/store/useDmxStore';

function NewFixtureSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('dmx');
  const fixtures = useDmxStore(state => state.fixtures);
  const name = t('fixtures.defaultName', { number: fixtures.length + 1 });
  return (
    <FixtureFormSheet
      title={t('fixtures.add')}
      initialPatch={suggestPatch(fixtures, name)}
      otherFixtures={fixtures}
      onSave={addFixture}
      onClose={onClose}
    />
  );
}

function UnlockedPage() {
  const { t } = useTranslation('dmx');
  const hasFixtures = useDmxStore(state => state.fixtures.length > 0);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = () => setIsFormOpen(checkFixtureLimit());

  useEffect(() => {
    setDmxPageVisible(true);
    return () => setDmxPageVisible(false);
  }, []);

  return (
    <Page
      title={t('title')}
      action={
        hasFixtures
          ? { icon: 'plus', label: t('fixtures.add'), onPress: openForm }
          : undefined
      }
    >
      <LocalNetworkCard className="m-4" />
      {hasFixtures && <DmxOutputRow />}
      <FixtureList onAddFixture={openForm} />
      <NodeList />
      {isFormOpen && <NewFixtureSheet onClose={() => setIsFormOpen(false)} />}
    </Page>
  );
}

/** Seen when premium is refunded while the page is open. */
function LockedPage() {
  const { t } = useTranslation('dmx');
  const [isUpsellOpen, setIsUpsellOpen] = useState(false);
  const closeUpsell = () => setIsUpsellOpen(false);
  return (
    <Page title={t('title')}>
      <EmptyState
        icon="lock-outline"
        iconColor="warning"
        title={t('locked.title')}
        hint={t('locked.hint')}
        action={{
          label: t('locked.action'),
          onPress: () => setIsUpsellOpen(true),
        }}
      />
      {isUpsellOpen && (
        <UpsellSheet onClose={closeUpsell} onContinue={closeUpsell} />
      )}
    </Page>
  );
}

export function DmxPage() {
  const premium = useBillingStore(state => state.premium);
  return premium ? <UnlockedPage /> : <LockedPage />;
}
