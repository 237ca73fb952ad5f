import { Text } from './Text';

export function Hint({ text }: { text: string }) {
  return (
    <Text size="small" color="secondary">
      {text}
    </Text>
  );
}
