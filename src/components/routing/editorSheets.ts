import { router } from 'expo-router';
import { useEditorStore } from '@/store/editor';

// The ways from the editor into its sheets.

const openId = () => ({ projectId: useEditorStore.getState().project.id });

/** With no id, the sheet adds a motor. */
export function openMotorSheet(motorId?: string) {
  router.navigate({ pathname: '/project/[projectId]/motor', params: { ...openId(), motorId } });
}

export function openFrameSheet(frameId: string) {
  router.navigate({
    pathname: '/project/[projectId]/frame/[frameId]',
    params: { ...openId(), frameId },
  });
}

export function openFrameMenu(frameId: string) {
  router.navigate({
    pathname: '/project/[projectId]/frame-options/[frameId]',
    params: { ...openId(), frameId },
  });
}

export function openGroupSheet(groupId: string) {
  router.navigate({
    pathname: '/project/[projectId]/group/[groupId]',
    params: { ...openId(), groupId },
  });
}
