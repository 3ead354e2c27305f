/** Picks a hue from 0 to 359 on a rainbow track. */
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { LabelledSlider } from './LabelledSlider';
import { TOUCH } from './theme';

const TRACK_HEIGHT = 8;
const STOPS = [0, 60, 120, 180, 240, 300, 360];

interface HueSliderProps {
  value: number;
  /** Called once, when the finger lifts, so that a slide is one undo step. */
  onChange: (hue: number) => void;
  label?: string;
}

export function HueSlider({ value, onChange, label = 'Hue' }: HueSliderProps): ReactElement {
  const gradientId = `hue${useId().replace(/\W/g, '')}`;
  const [slidTo, setSlidTo] = useState<number | null>(null);

  const handleRelease = (hue: number): void => {
    setSlidTo(null);
    if (Math.round(hue) !== value) onChange(Math.round(hue));
  };

  return (
    <LabelledSlider
      label={label}
      aria-valuenow={slidTo ?? value}
      value={value}
      maximumValue={359}
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      thumbTintColor={`hsl(${Math.round(slidTo ?? value)}, 70%, 45%)`}
      onValueChange={setSlidTo}
      onSlidingComplete={handleRelease}
    >
      <Svg width="100%" height={TRACK_HEIGHT} style={styles.track}>
        <Defs>
          <LinearGradient id={gradientId}>
            {STOPS.map((hue) => (
              <Stop key={hue} offset={hue / 360} stopColor={`hsl(${hue}, 75%, 68%)`} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </LabelledSlider>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: (TOUCH - TRACK_HEIGHT) / 2 },
});
