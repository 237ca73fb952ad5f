import { useNavigation } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { refusalOf, type Command } from '@/lib/editor/command';
import type { RangeRefusal } from '@/lib/editor/rangeCommands';
import { useEditorStore } from '@/store/editor';
import { rangeRefusalText } from './groupText';

interface Props extends ComponentProps<typeof MenuItem> {
  /** What `onPress` will run, to say beforehand why it would be refused. */
  command?: Command<RangeRefusal>;
}

/** Closes its sheet and acts, once however fast it is tapped. */
export function ToolItem({ command, onPress, ...item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusal = useEditorStore((state) => (command ? refusalOf(command, state) : null));

  function closeAndAct() {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    onPress();
  }

  return <MenuItem {...item} whyNot={rangeRefusalText(t, refusal)} onPress={closeAndAct} />;
}
