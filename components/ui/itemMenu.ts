/** The menu of a plan or a floor, with its questions. */
import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Dialogs } from '@/contexts/DialogContext';
import { haptics } from '@/services/device/HapticsService';

const MENU = [
  { value: 'rename', label: 'Rename', icon: 'pencil-outline' },
  { value: 'duplicate', label: 'Duplicate', icon: 'copy-outline' },
  { value: 'delete', label: 'Delete', icon: 'trash-outline', danger: true },
] as const;

interface MenuItem {
  noun: string;
  name: string;
  maxName?: number;
  /** What is lost with it. Without this, it can't be deleted. */
  loss: string | null;
  /** Deleting is going to be refused, so there is nothing to ask first. */
  isKept?: boolean;
  /** Further choices, shown before Delete. */
  more?: readonly { label: string; icon: keyof typeof Ionicons.glyphMap; run(): Promise<void> }[];
  rename(name: string): Promise<void>;
  duplicate(): Promise<void>;
  remove(): Promise<void>;
}

/** Resolves to null where the name stays as it is. */
export async function askNewName(
  dialogs: Dialogs,
  { noun, name, maxName }: Pick<MenuItem, 'noun' | 'name' | 'maxName'>,
): Promise<string | null> {
  const answer = await dialogs.prompt({ title: `Rename ${noun}`, value: name, maxLength: maxName });
  return answer === name ? null : answer;
}

export async function showItemMenu(dialogs: Dialogs, item: MenuItem): Promise<void> {
  const { name, loss, more = [] } = item;
  const [rename, duplicate, remove] = MENU;
  const options = [
    rename,
    duplicate,
    ...more.map((each) => ({ ...each, value: each.label })),
    ...(loss ? [remove] : []),
  ];
  const choice = await dialogs.choose({ title: name, options });
  await more.find(({ label }) => label === choice)?.run();
  if (choice === 'duplicate') await item.duplicate();
  if (choice === 'rename') {
    const newName = await askNewName(dialogs, item);
    if (newName) await item.rename(newName);
  }
  if (choice === 'delete' && loss) {
    const question = { title: `Delete “${name}”?`, message: loss, confirmLabel: 'Delete', danger: true };
    if (!item.isKept && !(await dialogs.confirm(question))) return;
    haptics.warning();
    await item.remove();
  }
}
