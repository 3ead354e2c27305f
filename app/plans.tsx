/** The Plans tab. */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PlanGrid } from '@/components/plan-list/PlanGrid';
import { StartButtons } from '@/components/plan-list/StartButtons';
import { PICKED_FILE, usePlanActions } from '@/components/plan-list/usePlanActions';
import { SaveBanner } from '@/components/storage/SaveBanner';
import { StoreNotices } from '@/components/storage/StoreNotices';
import { useIncomingFiles } from '@/components/storage/useIncomingFiles';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, useGutter } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { ImportSheet } from '@/components/underlay/ImportSheet';
import { useImport } from '@/components/underlay/useImport';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectPlanRecords } from '@/store/slices/plansSlice';
import { saveNow } from '@/store/thunks/planThunks';
import { startPlanFromPicture } from '@/store/thunks/underlayThunks';

export function PlansScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // The list stays mounted behind the Editor, where it must not redraw with every save.
  const records = useAppSelector(selectPlanRecords, (a, b) => !isFocused || a === b);
  const isIndexed = useAppSelector((state) => state.saving.isIndexed);
  const hasLostPlans = useAppSelector((state) => state.plans.lostNames.length > 0);
  const { actions, busyId } = usePlanActions();
  const navigation = useNavigation();
  const importing = useImport(async (picture) => {
    await dispatch(startPlanFromPicture(picture));
    navigation.navigate('Editor');
  });
  useIncomingFiles(actions.openGiven, importing.startWith);
  const gutter = useGutter();
  const isEmpty = records.length === 0;
  const buttons = (
    <StartButtons
      actions={actions}
      onImport={importing.start}
      isReadingFile={busyId === PICKED_FILE}
      small={!isEmpty}
    />
  );

  useEffect(() => {
    if (isFocused) void dispatch(saveNow());
  }, [dispatch, isFocused]);

  return (
    <Screen title="Plans" actions={!isEmpty && buttons}>
      <View style={{ paddingHorizontal: gutter - SPACE.sm }}>
        {isFocused && <SaveBanner />}
        <StoreNotices />
      </View>
      {!isEmpty && <PlanGrid records={records} busyId={busyId} actions={actions} />}
      {isEmpty && !isIndexed && (
        <ActivityIndicator aria-label="Looking for plans" size="large" style={styles.waiting} />
      )}
      {isEmpty && isIndexed && (
        <EmptyState
          icon="map-outline"
          title={hasLostPlans ? 'No plans are left here' : 'No plans yet'}
          message="Draw your first room, or import a PDF or photo to trace."
        >
          {buttons}
        </EmptyState>
      )}
      <ImportSheet importing={importing} />
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
