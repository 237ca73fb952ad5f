import { mapValues } from 'es-toolkit';
import { __iconData as ArchiveRestore } from 'lucide-react-native/icons/archive-arrow-up';
import { __iconData as ArrowLeft } from 'lucide-react-native/icons/arrow-left';
import { __iconData as ArrowLeftRight } from 'lucide-react-native/icons/arrow-left-right';
import { __iconData as ArrowRight } from 'lucide-react-native/icons/arrow-right';
import { __iconData as Bluetooth } from 'lucide-react-native/icons/bluetooth';
import { __iconData as Bot } from 'lucide-react-native/icons/bot';
import { __iconData as ChevronDown } from 'lucide-react-native/icons/chevron-down';
import { __iconData as ChevronLeft } from 'lucide-react-native/icons/chevron-left';
import { __iconData as ChevronRight } from 'lucide-react-native/icons/chevron-right';
import { __iconData as Copy } from 'lucide-react-native/icons/copy';
import { __iconData as Ellipsis } from 'lucide-react-native/icons/ellipsis';
import { __iconData as FoldHorizontal } from 'lucide-react-native/icons/arrows-to-axis-dashed-vertical';
import { __iconData as FolderOpen } from 'lucide-react-native/icons/folder-open';
import { __iconData as House } from 'lucide-react-native/icons/house';
import { __iconData as Info } from 'lucide-react-native/icons/info';
import { __iconData as MessageSquareText } from 'lucide-react-native/icons/message-square-text';
import { __iconData as OctagonAlert } from 'lucide-react-native/icons/octagon-exclamation-point';
import { __iconData as Pencil } from 'lucide-react-native/icons/pencil';
import { __iconData as Play } from 'lucide-react-native/icons/play';
import { __iconData as Plus } from 'lucide-react-native/icons/plus';
import { __iconData as Rabbit } from 'lucide-react-native/icons/rabbit';
import { __iconData as Redo2 } from 'lucide-react-native/icons/redo-2';
import { __iconData as Repeat } from 'lucide-react-native/icons/repeat';
import { __iconData as Rewind } from 'lucide-react-native/icons/rewind';
import { __iconData as RotateCcw } from 'lucide-react-native/icons/rotate-ccw';
import { __iconData as Search } from 'lucide-react-native/icons/search';
import { __iconData as Settings } from 'lucide-react-native/icons/settings';
import { __iconData as Share } from 'lucide-react-native/icons/share';
import { __iconData as ShieldCheck } from 'lucide-react-native/icons/shield-check';
import { __iconData as SkipBack } from 'lucide-react-native/icons/skip-back';
import { __iconData as Spline } from 'lucide-react-native/icons/spline';
import { __iconData as Square } from 'lucide-react-native/icons/square';
import { __iconData as SquareDashedMousePointer } from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import { __iconData as Trash } from 'lucide-react-native/icons/trash';
import { __iconData as TrendingUp } from 'lucide-react-native/icons/trending-up';
import { __iconData as TriangleAlert } from 'lucide-react-native/icons/triangle-exclamation-point';
import { __iconData as Turtle } from 'lucide-react-native/icons/turtle';
import { __iconData as Undo2 } from 'lucide-react-native/icons/undo-2';
import { __iconData as Unplug } from 'lucide-react-native/icons/unplug';
import { __iconData as X } from 'lucide-react-native/icons/x';
import { useColors, type ColorName } from '@/theme/colors';
import { ICON } from '@/theme/metrics';
import { Drawing } from '../drawing/Drawing';
import { iconPath } from './iconPath';

const ICONS = {
  add: Plus,
  back: ChevronLeft,
  backwards: Rewind,
  bluetooth: Bluetooth,
  close: X,
  copy: Copy,
  delete: Trash,
  disconnect: Unplug,
  down: ChevronDown,
  emergency: OctagonAlert,
  faster: Rabbit,
  fit: FoldHorizontal,
  forward: ChevronRight,
  home: House,
  info: Info,
  left: ArrowLeft,
  loop: Repeat,
  menu: Ellipsis,
  messages: MessageSquareText,
  openFile: FolderOpen,
  play: Play,
  privacy: ShieldCheck,
  redo: Redo2,
  rename: Pencil,
  reset: RotateCcw,
  restore: ArchiveRestore,
  reversed: ArrowLeftRight,
  right: ArrowRight,
  robot: Bot,
  search: Search,
  select: SquareDashedMousePointer,
  settings: Settings,
  share: Share,
  slower: Turtle,
  smooth: Spline,
  steady: TrendingUp,
  stop: Square,
  toStart: SkipBack,
  undo: Undo2,
  warning: TriangleAlert,
};

const PATHS = mapValues(ICONS, iconPath);

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = ICON }: Props) {
  const ink = useColors()[color];
  // An empty square would pass for a checkbox.
  const fill = name === 'stop' || name === 'play' ? ink : undefined;
  return (
    <Drawing
      takesRoom
      width={size}
      height={size}
      viewBox="0 0 24 24"
      shapes={[{ d: PATHS[name], stroke: ink, strokeWidth: 2, fill }]}
    />
  );
}
