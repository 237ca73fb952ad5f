import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Hint } from '@/components/ui/text/Hint';
import { connection } from '@/store/connection';
import { MessageList } from './MessageList';

/** For a teacher who is finding a fault. */
export function LinkTools() {
  const { t } = useTranslation();
  const [messagesOpen, setMessagesOpen] = useState(false);
  return (
    <Card>
      <Row wrap>
        <Button icon="reset" label={t('connect.reset')} onPress={() => connection.reset()} />
        <Button
          look={messagesOpen ? 'selected' : 'plain'}
          icon="messages"
          label={t('messages.title')}
          aria-expanded={messagesOpen}
          onPress={() => setMessagesOpen(!messagesOpen)}
        />
      </Row>
      <Hint text={t(messagesOpen ? 'messages.hint' : 'connect.resetHint')} />
      {messagesOpen && <MessageList />}
    </Card>
  );
}
