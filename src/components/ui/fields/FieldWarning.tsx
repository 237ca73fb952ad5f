import { Text } from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';

export function FieldWarning({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text role="alert" size="small" color="warningText">
      {text}
    </Text>
  );
}
