import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldWarning({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Text role="alert" size="small" color="warningText">
      {text}
    </Text>
  );
}
