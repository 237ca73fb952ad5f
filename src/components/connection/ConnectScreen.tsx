import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/ui/layout/Page';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { connection, useConnected, useConnectionStore } from '@/store/connection';
import { space } from '@/theme/metrics';
import { ConnectedRobot } from './ConnectedRobot';
import { LinkTools } from './LinkTools';
import { PracticeSwitches } from './PracticeSwitches';
import { ProblemMessage } from './ProblemMessage';
import { RobotFinder } from './RobotFinder';

export function ConnectScreen() {
  const leave = useGoBack();
  const { bottom } = useSafeAreaInsets();
  const connected = useConnected();
  const problem = useConnectionStore((state) => state.problem);
  const hasRows = useConnectionStore((state) => state.devices.length > 0) && !connected;
  const [showAll, setShowAll] = useState(false);

  useEffect(() => {
    const { status } = useConnectionStore.getState();
    // A browser's chooser needs a tap, and a scan would end the reconnect that follows a drop.
    const mayScan =
      !connection.usesChooser && !['connected', 'connecting', 'lost'].includes(status);
    if (mayScan) void connection.scan({ showAll: false });
    return () => connection.cancel();
  }, []);

  useEffect(
    () =>
      useConnectionStore.subscribe(({ status }, before) => {
        if (status === 'connected' && before.status === 'connecting') leave();
      }),
    [leave],
  );

  function changeShowAll(all: boolean) {
    setShowAll(all);
    if (!connection.usesChooser) void connection.scan({ showAll: all });
  }

  const find = () => void connection.scan({ showAll });
  const message = problem && <ProblemMessage problem={problem} onRetry={find} />;
  return (
    <>
      <Page>
        {!hasRows && message}
        {connected ? (
          <ConnectedRobot />
        ) : (
          <RobotFinder showAll={showAll} onShowAll={changeShowAll} onFind={find} />
        )}
        <PracticeSwitches />
        <LinkTools />
      </Page>
      {/* Under a list, so that it never pushes another robot's row beneath a finger. */}
      {hasRows && message && <View style={[styles.foot, { marginBottom: bottom }]}>{message}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  foot: { padding: space.sm },
});
