import type { ComponentType } from 'react';
import { StaleSheet } from '@/components/routing/StaleSheet';
import type { FrameRange } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';

export interface RangeSheetProps {
  range: FrameRange;
}

/** Draws a sheet for the selected range. */
export function RouteRange({ sheet: Sheet }: { sheet: ComponentType<RangeSheetProps> }) {
  const range = useEditorStore((state) => state.selection.range);
  return range ? <Sheet range={range} /> : <StaleSheet />;
}
