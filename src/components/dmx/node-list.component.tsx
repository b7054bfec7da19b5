import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { addNode, removeNode } from '@/src/store/dmx.actions';
import { useDmxStatusStore } from '@/src/store/useDmxStatusStore';
import { useDmxStore } from '@/src/store/useDmxStore';
import type { ArtNetNode } from '@/src/types/dmx.type';
import { NodeFormSheet } from './node-form-sheet.component';

function AddedNodeRow({
  address,
  node,
}: {
  address: string;
  node?: ArtNetNode;
}) {
  const { t } = useTranslation('dmx');
  const isUnreachable = useDmxStatusStore(state =>
    state.unreachableAddresses.includes(address),
  );
  const title = node?.name || address;

  function getStatus() {
    if (isUnreachable) {
      return {
        subtitle: t('nodes.unreachable'),
        statusColor: 'warning',
      } as const;
    }
    if (!node) {
      return { subtitle: t('nodes.silent'), statusColor: 'track' } as const;
    }
    const subtitle = t('nodes.responding', {
      address,
      universes: node.universes.join(', '),
      count: node.universes.length,
    });
    return { subtitle, statusColor: 'secondary' } as const;
  }

  return (
    <ListRow
      icon="ethernet"
      title={title}
      {...getStatus()}
      right={
        <IconButton
          icon="close-circle-outline"
          label={t('nodes.remove', { name: title })}
          onPress={() => removeNode(address)}
        />
      }
    />
  );
}

function FoundNodeRow({ node: { address, name } }: { node: ArtNetNode }) {
  const { t } = useTranslation('dmx');
  const title = name || address;
  return (
    <ListRow
      icon="radar"
      title={title}
      subtitle={t('nodes.found', { address })}
      right={
        <Button
          variant="outline"
          label={t('nodes.use')}
          accessibilityLabel={t('nodes.useLabel', { name: title })}
          onPress={() => addNode(address)}
        />
      }
    />
  );
}

export function NodeList() {
  const { t } = useTranslation('dmx');
  const nodeAddresses = useDmxStore(state => state.nodeAddresses);
  const respondingNodes = useDmxStatusStore(state => state.respondingNodes);
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('nodes.title')} />
      {nodeAddresses.map(address => (
        <AddedNodeRow
          key={address}
          address={address}
          node={respondingNodes.find(node => node.address === address)}
        />
      ))}
      {respondingNodes
        .filter(({ address }) => !nodeAddresses.includes(address))
        .map(node => (
          <FoundNodeRow key={node.address} node={node} />
        ))}
      <ListRow
        icon="plus"
        title={t('nodes.add')}
        subtitle={t('nodes.addHint')}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && <NodeFormSheet onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
