import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Bot from 'lucide-react-native/icons/bot';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Rewind from 'lucide-react-native/icons/rewind';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Spline from 'lucide-react-native/icons/spline';
import Square from 'lucide-react-native/icons/square';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Turtle from 'lucide-react-native/icons/turtle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Ungroup from 'lucide-react-native/icons/ungroup';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { ICON } from '@/theme/metrics';

const ICONS = {
  add: Plus,
  back: ChevronLeft,
  backwards: Rewind,
  bluetooth: Bluetooth,
  check: Check,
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
  repeat: Repeat2,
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
  subtract: Minus,
  toStart: SkipBack,
  undo: Undo2,
  ungroup: Ungroup,
  up: ChevronUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = ICON }: Props) {
  const colors = useColors();
  const Drawing = ICONS[name];
  // An empty square would pass for a checkbox.
  const filled = name === 'stop' || name === 'play';
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
