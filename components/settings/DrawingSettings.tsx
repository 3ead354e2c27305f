/** Units, snapping, grid, the thickness of new walls and the plan's colours. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LengthField } from '@/components/length/LengthField';
import { Segmented } from '@/components/ui/Segmented';
import { SettingRow, SwitchRow } from '@/components/ui/SettingRow';
import { usePalette } from '@/components/ui/usePalette';
import { GRIDS } from '@/config/grid.config';
import { lengthLabel } from '@/core/units/format';
import { systemOf } from '@/core/units/scale';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch } from '@/hooks/useStore';
import { settingsActions } from '@/store/slices/settingsSlice';
import type { Settings, UnitSystem } from '@/types/settings';

import { SettingsGroup } from './SettingsGroup';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const FEET_OPTIONS = [
  { value: 'imperial', label: 'Feet and inches' },
  { value: 'decimalFeet', label: 'Decimal feet' },
] as const;
const SAMPLE_MM = 3810;

const UNIT_DETAILS: Record<UnitSystem, string> = { metric: 'Metres and m²', imperial: 'Feet and ft²' };

export function DrawingSettings(): ReactElement {
  const { units, feet, snap45, gridMm, defaultWallMm, blueprintTheme } = useSettings();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const change = (changed: Partial<Settings>): void => void dispatch(settingsActions.changed(changed));

  return (
    <>
      <SettingsGroup title="Measuring">
        <SettingRow icon="resize-outline" label="Units" detail={UNIT_DETAILS[systemOf(units)]}>
          <Segmented
            label="Units"
            options={UNIT_OPTIONS}
            value={systemOf(units)}
            onChange={(value) => change({ units: value === 'metric' ? value : feet })}
            style={styles.choices}
          />
        </SettingRow>
        {units !== 'metric' && (
          <SettingRow divided icon="text-outline" label="Feet" detail={`Written as ${lengthLabel(SAMPLE_MM, units)}`}>
            <Segmented
              label="Feet"
              options={FEET_OPTIONS}
              value={units}
              onChange={(value) => change({ units: value, feet: value })}
              style={styles.choices}
            />
          </SettingRow>
        )}
      </SettingsGroup>
      <SettingsGroup title="Drawing">
        <SwitchRow
          icon="magnet-outline"
          iconColor={palette.danger}
          label="45° snapping"
          detail="Straightens a wall drawn within 5°"
          value={snap45}
          onChange={(value) => change({ snap45: value })}
        />
        <SettingRow
          divided
          icon="grid-outline"
          iconColor={palette.good}
          label="Grid"
          detail="Rounds what you drag, never what you type"
        >
          <Segmented
            label="Grid"
            options={GRIDS[systemOf(units)]}
            value={gridMm}
            onChange={(value) => change({ gridMm: value })}
            style={styles.choices}
          />
        </SettingRow>
        <SettingRow
          divided
          icon="square-outline"
          iconColor={palette.warning}
          label="Wall thickness"
          detail="For new walls"
        >
          <LengthField
            hideLabel
            label="Default wall thickness"
            testID="field-default-thickness"
            role="thickness"
            valueMm={defaultWallMm}
            onCommit={(mm) => change({ defaultWallMm: mm })}
            style={styles.thickness}
          />
        </SettingRow>
        <SwitchRow
          divided
          icon="color-palette-outline"
          label="Blueprint theme"
          detail="White lines on blue"
          value={blueprintTheme}
          onChange={(value) => change({ blueprintTheme: value })}
        />
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexBasis: 300, flexGrow: 0.01, flexShrink: 1 },
  thickness: { width: 128 },
});
