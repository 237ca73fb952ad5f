import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Bot from 'lucide-react-native/icons/bot';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Spline from 'lucide-react-native/icons/spline';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { ICON } from '@/theme/metrics';

const ICONS = {
  add: Plus,
  back: ChevronLeft,
  bluetooth: Bluetooth,
  check: Check,
  close: X,
  copy: Copy,
  delete: Trash,
  disconnect: Unplug,
  emergency: OctagonAlert,
  forward: ChevronRight,
  home: House,
  info: Info,
  left: ArrowLeft,
  loop: Repeat,
  menu: Ellipsis,
  messages: MessageSquareText,
  play: Play,
  redo: Redo2,
  rename: Pencil,
  reset: RotateCcw,
  reversed: ArrowLeftRight,
  right: ArrowRight,
  robot: Bot,
  search: Search,
  settings: Settings,
  smooth: Spline,
  stop: Square,
  subtract: Minus,
  undo: Undo2,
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
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
