import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { useCloseAnd } from '@/components/ui/sheets/useCloseAnd';
import { refusalOf, type Command } from '@/lib/editor/command';
import type { RangeRefusal } from '@/lib/editor/rangeCommands';
import { useEditorStore } from '@/store/editor';
import { rangeRefusalText } from './groupText';

interface Props extends ComponentProps<typeof MenuItem> {
  /** What `onPress` will run, to say beforehand why it would be refused. */
  command?: Command<RangeRefusal>;
}

export function ToolItem({ command, onPress, ...item }: Props) {
  const { t } = useTranslation();
  const closeAnd = useCloseAnd();
  const refusal = useEditorStore((state) => (command ? refusalOf(command, state) : null));

  return <MenuItem {...item} whyNot={rangeRefusalText(t, refusal)} onPress={closeAnd(onPress)} />;
}
