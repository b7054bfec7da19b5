import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/src/components/ui/button.component';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet.component';
import { Icon } from '@/src/components/ui/icon.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { computeEndAddress, findOverlaps } from '@/src/libs/dmx/fixture';
import {
  createFixtureFormSchema,
  type FixtureFormValues,
} from '@/src/schema/fixture.schema';
import type { Fixture, FixturePatch } from '@/src/types/fixture.type';
import { FixtureFields } from './fixture-fields.component';

interface FixtureFormSheetProps {
  title: string;
  initialPatch: FixturePatch;
  /** Without the fixture that is being edited. */
  otherFixtures: Fixture[];
  onSave: (patch: FixturePatch) => void;
  /** Also called after `onSave`. */
  onClose: () => void;
}

function toFormValues(patch: FixturePatch): FixtureFormValues {
  return {
    name: patch.name,
    type: patch.type,
    layout: patch.layout,
    universe: String(patch.universe),
    startAddress: String(patch.startAddress),
    segmentCount: String(patch.segmentCount),
    channelCount: String(patch.channelCount),
  };
}

function AddressSummary(props: {
  patch: FixturePatch;
  otherFixtures: Fixture[];
}) {
  const { patch, otherFixtures } = props;
  const { t } = useTranslation('dmx');
  const [overlap] = findOverlaps(patch, otherFixtures);
  return (
    <View className="mt-3 flex-row gap-2">
      <Icon
        name={overlap ? 'alert-outline' : 'information-outline'}
        size={18}
        color={overlap ? 'warning' : 'typography-muted'}
      />
      <Text
        className={`flex-1 text-[13px] leading-[18px] ${overlap ? 'text-warning' : 'text-typography-muted'}`}
      >
        {overlap
          ? t('fixtures.overlapHint', { name: overlap.name })
          : t('form.range', {
              startAddress: patch.startAddress,
              endAddress: computeEndAddress(patch),
            })}
      </Text>
    </View>
  );
}

export function FixtureFormSheet({
  title,
  initialPatch,
  otherFixtures,
  onSave,
  onClose,
}: FixtureFormSheetProps) {
  const { t } = useTranslation(['dmx', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const schema = createFixtureFormSchema(otherFixtures);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toFormValues(initialPatch),
  });
  const { isDirty } = form.formState;
  const validPatch = schema.safeParse(form.watch()).data;
  const submitForm = form.handleSubmit(patch => {
    onSave(patch);
    onClose();
  });

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FixtureFields form={form} />
      {validPatch && (
        <AddressSummary patch={validPatch} otherFixtures={otherFixtures} />
      )}
      <Button label={t('common:save')} onPress={submitForm} className="mt-4" />
    </Sheet>
  );
}
