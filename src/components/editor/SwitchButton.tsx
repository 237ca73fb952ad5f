import type { ComponentProps } from 'react';
import { Button } from '@/components/ui/buttons/Button';

/** A button that stays lit while it is on. */
export function SwitchButton({ on, ...props }: ComponentProps<typeof Button> & { on: boolean }) {
  return <Button role="switch" aria-checked={on} look={on ? 'selected' : 'plain'} {...props} />;
}
