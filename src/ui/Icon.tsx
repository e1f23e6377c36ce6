import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Download from 'lucide-react-native/icons/download';
import Earth from 'lucide-react-native/icons/earth';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Recycle from 'lucide-react-native/icons/recycle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, type Colour } from './theme';

const ICONS = {
  analysis: ChartColumn,
  back: ChevronLeft,
  bell: Bell,
  bird: Bird,
  bookmark: Bookmark,
  building: Building2,
  calendar: Calendar,
  card: Columns2,
  check: Check,
  close: X,
  down: ChevronDown,
  earth: Earth,
  energy: Zap,
  export: Upload,
  flag: Flag,
  forward: ChevronRight,
  grid: LayoutGrid,
  home: House,
  import: Download,
  info: Info,
  law: Scale,
  lock: Lock,
  mail: Mail,
  minus: Minus,
  next: ArrowRight,
  play: Play,
  plus: Plus,
  premium: BadgeCheck,
  recycle: Recycle,
  retry: RotateCcw,
  right: Circle,
  search: Search,
  settings: Settings,
  timer: Timer,
  trash: Trash,
  unsure: CircleQuestionMark,
  warning: TriangleAlert,
  wrong: X,
};
export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
  weight?: number;
  filled?: boolean;
}

/** Decoration only: the control around an icon carries its name. */
export const Icon = memo(function Icon({
  name,
  colour = 'ink',
  size = 22,
  weight = 2.2,
  filled,
}: Props): ReactElement {
  const color = usePalette()[colour];
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing color={color} size={size} strokeWidth={weight} fill={filled ? color : 'none'} />
    </View>
  );
});
