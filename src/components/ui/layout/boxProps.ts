import type { ViewProps } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'testID' | 'role' | 'aria-label' | 'aria-live' | 'aria-hidden' | 'style' | 'children'
>;
