/** Opens what other apps hand over: a plan file as a new plan, and a PDF or picture as a plan to trace. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { PLAN_FILE } from '@/config/storage.config';
import { startsAsZip } from '@/core/formats/zipReader';
import { watchIncomingFiles } from '@/services/files/IncomingService';
import type { PickedFile } from '@/services/files/PickerService';

/** An Android attachment often comes without its name. */
const isPlanFile = async ({ name, read }: PickedFile): Promise<boolean> =>
  name.toLowerCase().endsWith(`.${PLAN_FILE.extension}`) || startsAsZip(await read(2));

/** `openPlan` also gets the files that could not be read, and says why. */
export function useIncomingFiles(
  openPlan: (file: Promise<PickedFile>) => void,
  importPicture: (file: PickedFile) => void,
): void {
  const navigation = useNavigation();
  const receive = useLatestCallback(async (file: Promise<PickedFile>): Promise<void> => {
    navigation.navigate('Plans');
    if (await file.then(isPlanFile).catch(() => true)) openPlan(file);
    else importPicture(await file);
  });
  useEffect(() => watchIncomingFiles((file) => void receive(file)), [receive]);
}
