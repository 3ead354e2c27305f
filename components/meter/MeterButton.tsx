/** Shows the laser meter's state, and opens its pairing. */
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useMeter } from '@/contexts/MeterContext';
import { DEMO_METER } from '@/services/meter/DemoLink';

const spinner = (color: string): ReactElement => <ActivityIndicator aria-hidden color={color} />;

export function MeterButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { device, setPairing } = useMeter();
  const isConnected = device?.state === 'connected';
  return (
    <IconButton
      label="Meter"
      caption={isConnected && device.id === DEMO_METER.id ? 'Demo' : true}
      icon={device?.state === 'connecting' ? spinner : isConnected ? 'bluetooth' : 'bluetooth-outline'}
      active={isConnected}
      onPress={() => setPairing(true)}
      style={style}
    />
  );
}
