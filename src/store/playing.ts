import { valueAt } from '@/lib/motion/timeline';
import { valueIn } from '@/lib/project/model';
import { useEditorStore } from './editor';
import { player, usePlaybackStore } from './playback';
import { playhead, restPlayhead } from './playhead';

export function play() {
  const { timeline, project } = useEditorStore.getState();
  player.play(timeline, { loop: project.loop });
}

export function playFrom(frameId: string) {
  const { timeline, project } = useEditorStore.getState();
  const fromFrame = timeline.frames.findIndex(({ id }) => id === frameId);
  player.play(timeline, { loop: project.loop, fromFrame });
}

export function goToStart() {
  player.goToStart(useEditorStore.getState().project.motors);
  restPlayhead(0);
}

export function setFollowing(on: boolean) {
  if (on) followShownPose();
  else player.stopFollowing();
}

function followShownPose() {
  const { timeline, pending } = useEditorStore.getState();
  const { elapsedMs, looped } = playhead.live.getState();
  player.follow(timeline.motors, (servo) =>
    pending?.frame
      ? valueIn(pending.frame, servo).target
      : valueAt(timeline, servo, elapsedMs, looped),
  );
}

// One action may change the project, the draft and the playhead in turn. The robot waits for the
// last of them, so it is never sent a pose that the screen does not show.
function keepFollowing() {
  const isOn = () => usePlaybackStore.getState().following;
  if (isOn()) void Promise.resolve().then(() => isOn() && followShownPose());
}

useEditorStore.subscribe(keepFollowing);
playhead.dials.subscribe(keepFollowing);
