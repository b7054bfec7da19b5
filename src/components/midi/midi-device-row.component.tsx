import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/src/components/ui/icon.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { formatMessage } from '@/src/libs/midi/midi-text';
import { useMidiStatusStore } from '@/src/store/useMidiStatusStore';

interface MidiDeviceRowProps {
  deviceId: string;
  icon: IconName;
  name: string;
  /** Shown until the device has sent a message. */
  subtitle: string;
  button?: ReactNode;
}

/** A connected device, with its last message and an activity light. */
export function MidiDeviceRow({
  deviceId,
  icon,
  name,
  subtitle,
  button,
}: MidiDeviceRowProps) {
  const { t } = useTranslation('midi');
  const activity = useMidiStatusStore(state => state.activities[deviceId]);
  const isActive = activity?.isActive ?? false;
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={activity ? formatMessage(activity.lastMessage) : subtitle}
      right={
        <View className="flex-row items-center">
          <View
            accessible
            role="img"
            aria-label={t(
              isActive ? 'devices.receiving' : 'devices.notReceiving',
            )}
            className={`h-6 w-6 items-center justify-center rounded-full ${button ? '' : 'mr-2.5'} ${isActive ? 'bg-secondary/25' : 'bg-transparent'}`}
          >
            <View
              className={`h-2.5 w-2.5 rounded-full ${isActive ? 'bg-secondary' : 'bg-track'}`}
            />
          </View>
          {button}
        </View>
      }
    />
  );
}
