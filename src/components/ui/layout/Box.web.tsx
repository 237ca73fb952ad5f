import type { BoxProps } from './boxProps';
import { likeView } from './cssClass.web';

/** The browser's own element, since a View sets up measuring and touches whether used or not. */
export function Box({ testID, style, ...props }: BoxProps) {
  return <div data-testid={testID} {...props} {...likeView(style)} />;
}
