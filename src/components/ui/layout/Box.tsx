import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './boxProps';

/** A view that is neither measured nor touched. */
export const Box: ComponentType<BoxProps> = View;
