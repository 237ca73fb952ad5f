import * as commands from '@/lib/editor/commands';
import { editor } from './editor';
import { storage } from './storage';

export const toggleLoop = () => editor.run(commands.toggleLoop);
export const addFrame = () => editor.run(commands.addFrame);
export const duplicateFrame = (frameId: string) => editor.run(commands.duplicateFrame(frameId));
export const deleteFrame = (frameId: string) => editor.run(commands.deleteFrame(frameId));
export const smoothFrame = (frameId: string) => editor.run(commands.smoothFrame(frameId));
export const removeMotor = (motorId: string) => editor.run(commands.removeMotor(motorId));

export function moveFrame(frameId: string, toIndex: number) {
  editor.run(commands.moveFrame(frameId, toIndex));
  void storage.flush();
}
