/** Finds a laser meter, connects to it and shows its last reading. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { METER_STATE_WORDS } from '@/config/meter.config';
import { useMeter } from '@/contexts/MeterContext';
import { lengthFieldText } from '@/core/units/format';
import { useSettings } from '@/hooks/useSettings';
import { DEMO_METER } from '@/services/meter/DemoLink';
import type { MeterDevice } from '@/types/meter';

import { DemoReadingButton } from './DemoReadingButton';

function LinkedMeter({ device: { id, name, state, lastReadingMm } }: { device: MeterDevice }): ReactElement {
  const palette = usePalette();
  const { units } = useSettings();
  const { disconnect } = useMeter();
  const isDemo = id === DEMO_METER.id;
  const isConnected = state === 'connected';
  return (
    <>
      <SettingRow
        icon={isDemo ? 'flask-outline' : 'bluetooth'}
        iconColor={isConnected ? palette.good : palette.warning}
        label={name}
        detail={METER_STATE_WORDS[state]}
      />
      <View style={[styles.reading, { backgroundColor: palette.inset }]}>
        <Text variant="overline" tone="muted">
          Last reading
        </Text>
        <Text testID="meter-reading" aria-live="polite" variant="title" tone={lastReadingMm ? 'strong' : 'muted'}>
          {lastReadingMm ? lengthFieldText(lastReadingMm, units) : 'None yet'}
        </Text>
        <DemoReadingButton />
      </View>
      <Text tone="normal">
        {isDemo
          ? 'This is a demo: its readings are made up. Tap any length field, then Demo reading, to fill it.'
          : 'Tap any length field, then measure. The reading fills the field.'}
      </Text>
      <Button tone="outlined" label={isConnected ? 'Disconnect' : 'Cancel'} onPress={disconnect} />
    </>
  );
}

function MeterChoices(): ReactElement {
  const { warning } = usePalette();
  const { found, scan, connect } = useMeter();
  const isScanning = found === 'scanning';
  const meters = isScanning ? null : found;
  return (
    <>
      <Text tone="normal" aria-live="polite">
        {meters?.length === 0 && 'No meter was found. '}
        Switch on your Leica DISTO and its Bluetooth, and set it to metres.
      </Text>
      <Button icon="search" label={isScanning ? 'Scanning…' : 'Scan'} disabled={isScanning} onPress={scan} />
      <View>
        {meters?.map((meter) => (
          <SettingRow
            key={meter.id}
            icon="bluetooth"
            label={meter.name}
            detail="Tap to connect"
            onPress={() => connect(meter)}
          />
        ))}
        <SettingRow
          divided
          icon="flask-outline"
          iconColor={warning}
          label={DEMO_METER.name}
          detail="Try it with made-up readings"
          onPress={() => connect(DEMO_METER)}
        />
      </View>
    </>
  );
}

export function PairingSheet(): ReactElement {
  const { device, isPairing, setPairing } = useMeter();
  return (
    <Sheet title="Laser meter" visible={isPairing} onClose={() => setPairing(false)}>
      {device && device.state !== 'disconnected' ? <LinkedMeter device={device} /> : <MeterChoices />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.lg, borderRadius: RADIUS.md },
});
