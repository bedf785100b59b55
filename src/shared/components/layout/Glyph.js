// Imported one by one: the package's index would bundle every icon.
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Brain from 'lucide-react-native/icons/brain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Tv from 'lucide-react-native/icons/tv';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { size as sizes, tone } from '../../theme';

const GLYPHS = {
  ad: Megaphone,
  ai: Sparkles,
  alert: TriangleAlert,
  back: ChevronLeft,
  bell: Bell,
  book: BookOpen,
  brain: Brain,
  calendar: CalendarDays,
  care: HeartHandshake,
  chart: ChartColumn,
  check: Check,
  close: X,
  coach: MessageCircle,
  compass: Compass,
  copy: Copy,
  device: Smartphone,
  document: FileText,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  flag: Flag,
  hide: EyeOff,
  home: House,
  info: Info,
  lapse: Minus,
  layers: Layers,
  leave: LogOut,
  link: ExternalLink,
  lock: Lock,
  moon: Moon,
  next: ChevronRight,
  offline: WifiOff,
  people: Users,
  phone: Phone,
  plan: ListChecks,
  plus: Plus,
  print: Printer,
  repeat: Repeat,
  route: Route,
  save: Bookmark,
  saved: BookmarkCheck,
  scale: Scale,
  search: Search,
  send: ArrowUp,
  shared: ArrowUpRight,
  shield: Shield,
  show: Eye,
  signpost: Signpost,
  sos: LifeBuoy,
  sunrise: Sunrise,
  sync: RefreshCw,
  target: Target,
  timer: Timer,
  trash: Trash,
  tv: Tv,
  urge: WavesHorizontal,
  user: User,
  wallet: Wallet,
  wind: Wind,
};

/** Always decoration: the text or label beside it carries the meaning. */
export const Glyph = memo(function Glyph({ name, color = 'text', size = sizes.icon }) {
  const Icon = GLYPHS[name];
  return <Icon aria-hidden color={tone[color]} size={size} style={styles.glyph} />;
});

const styles = StyleSheet.create({ glyph: { position: 'relative', flexShrink: 0 } });
