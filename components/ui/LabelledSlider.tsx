/** A thumb-high slider of whole numbers from 0, under its caption. */
import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TOUCH } from './theme';

interface LabelledSliderProps extends Omit<SliderProps, 'ref'> {
  label: string;
  /** Drawn behind the slider. */
  children?: ReactNode;
}

export function LabelledSlider({ label, children, ...slider }: LabelledSliderProps): ReactElement {
  return (
    <View>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <View style={styles.slider}>
        {children}
        <Slider
          accessibilityLabel={label}
          aria-valuenow={slider.value}
          step={1}
          tapToSeek
          {...slider}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH } });
