import { Toggle } from '@/components/ui/fields/Toggle';
import { useQuickT } from '@/i18n/quickT';
import { useConnected } from '@/store/connection';
import { usePlaybackStore } from '@/store/playback';
import { setFollowing } from '@/store/playing';

/** It shows the player's own state, so whatever stops the robot also switches it off. */
export function FollowSwitch() {
  const t = useQuickT();
  const connected = useConnected();
  const following = usePlaybackStore((state) => state.following);
  return (
    <Toggle
      text={t('editor.follow')}
      value={following}
      disabled={!connected}
      onChange={setFollowing}
    />
  );
}
