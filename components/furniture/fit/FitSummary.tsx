/** Answers "does it fit?", and for one piece "will it get in?". */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/ui/theme';
import { withFollowers } from '@/core/furniture/companions';
import { fitOf } from '@/core/furniture/fit/verdict';
import { useSettings } from '@/hooks/useSettings';
import type { Floor, FurnitureItem } from '@/types/plan';

import { Finding } from './Finding';
import { WayInSummary } from './WayInSummary';

interface FitSummaryProps {
  floor: Floor;
  pieces: readonly FurnitureItem[];
}

export function FitSummary({ floor, pieces }: FitSummaryProps): ReactElement {
  const isAlone = pieces.length === 1;
  const fit = fitOf(floor, isAlone ? pieces : withFollowers(floor, pieces), useSettings().units);
  return (
    <View style={styles.findings}>
      <Finding testID="fit-summary" {...fit} />
      {isAlone && <WayInSummary floor={floor} piece={pieces[0]} />}
    </View>
  );
}

const styles = StyleSheet.create({ findings: { gap: SPACE.sm } });
