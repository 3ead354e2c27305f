/** Picks a hue from 0 to 359 on a rainbow track. */
import Slider from '@react-native-community/slider';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from './Text';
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
    <View>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <View style={styles.slider}>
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
        <Slider
          aria-label={label}
          aria-valuenow={slidTo ?? value}
          value={value}
          minimumValue={0}
          maximumValue={359}
          step={1}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={`hsl(${Math.round(slidTo ?? value)}, 70%, 45%)`}
          onValueChange={setSlidTo}
          onSlidingComplete={handleRelease}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH },
  track: { position: 'absolute', top: (TOUCH - TRACK_HEIGHT) / 2 },
});
