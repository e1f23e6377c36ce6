import ArrowRight from '@lucide/icons/icons/arrow-right';
import BadgeCheck from '@lucide/icons/icons/badge-check';
import Bell from '@lucide/icons/icons/bell';
import Bird from '@lucide/icons/icons/bird';
import Bookmark from '@lucide/icons/icons/bookmark';
import BuildingComplex from '@lucide/icons/icons/building-complex';
import Calendar from '@lucide/icons/icons/calendar';
import ChartColumn from '@lucide/icons/icons/chart-column';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Circle from '@lucide/icons/icons/circle';
import CircleQuestionMark from '@lucide/icons/icons/circle-question-mark';
import Columns2 from '@lucide/icons/icons/columns-2';
import Download from '@lucide/icons/icons/download';
import Earth from '@lucide/icons/icons/earth';
import Flag from '@lucide/icons/icons/flag';
import House from '@lucide/icons/icons/house';
import Info from '@lucide/icons/icons/info';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Lock from '@lucide/icons/icons/lock';
import Mail from '@lucide/icons/icons/mail';
import Minus from '@lucide/icons/icons/minus';
import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import Recycle from '@lucide/icons/icons/recycle';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Scale from '@lucide/icons/icons/scale';
import Search from '@lucide/icons/icons/search';
import Settings from '@lucide/icons/icons/settings';
import Timer from '@lucide/icons/icons/timer';
import Trash from '@lucide/icons/icons/trash';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import Upload from '@lucide/icons/icons/upload';
import X from '@lucide/icons/icons/x';
import Zap from '@lucide/icons/icons/zap';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { iconPath } from './iconPath';
import { usePalette, type Colour } from './theme';

const ICONS = {
  analysis: ChartColumn,
  back: ChevronLeft,
  bell: Bell,
  bird: Bird,
  bookmark: Bookmark,
  building: BuildingComplex,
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
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path
        d={iconPath(ICONS[name])}
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={filled ? color : 'none'}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
