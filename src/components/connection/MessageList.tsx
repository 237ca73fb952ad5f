import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text/Text';
import { connection } from '@/store/connection';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

const REFRESH_MS = 500;
const ARROWS = { sent: '→', received: '←' };

/** Polls the log, which notifies nobody, so that the link pays nothing while this is closed. */
export function MessageList() {
  const { t } = useTranslation();
  const colors = useColors();
  const [lines, setLines] = useState(readLines);

  useEffect(() => {
    const timer = setInterval(() => setLines(readLines()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text
      testID="messages"
      selectable
      tabular
      style={[styles.lines, { backgroundColor: colors.inset }]}
    >
      {lines || t('messages.empty')}
    </Text>
  );
}

/** One text, not 400 rows: it is redrawn while the robot plays. */
function readLines(): string {
  return connection.messages
    .read()
    .map(({ direction, line }) => `${ARROWS[direction]} ${line}`)
    .reverse()
    .join('\n');
}

const styles = StyleSheet.create({
  lines: { padding: space.md, borderRadius: radius.md },
});
