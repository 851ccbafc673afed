import Barcode from 'lucide-react-native/icons/barcode'
import Bell from 'lucide-react-native/icons/bell'
import BookOpen from 'lucide-react-native/icons/book-open'
import Bookmark from 'lucide-react-native/icons/bookmark'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import CircleUser from 'lucide-react-native/icons/circle-user'
import FileCheck from 'lucide-react-native/icons/file-check'
import FilePen from 'lucide-react-native/icons/file-pen'
import FileText from 'lucide-react-native/icons/file-text'
import Gavel from 'lucide-react-native/icons/gavel'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import House from 'lucide-react-native/icons/house'
import Info from 'lucide-react-native/icons/info'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import LogIn from 'lucide-react-native/icons/log-in'
import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Percent from 'lucide-react-native/icons/percent'
import Search from 'lucide-react-native/icons/search'
import Stamp from 'lucide-react-native/icons/stamp'
import type { DestinationName } from '@kardhara/client/shell/destinations.ts'
import type { LucideIcon } from 'lucide-react-native'

export const DESTINATION_ICONS: Record<DestinationName | 'more', LucideIcon> = {
  home: House,
  search: Search,
  assistant: MessageCircleQuestionMark,
  checkCitations: FileCheck,
  acts: BookOpen,
  rules: ListOrdered,
  rates: Percent,
  codes: Barcode,
  cases: Gavel,
  notifications: Megaphone,
  circulars: FileText,
  orders: Stamp,
  faqs: CircleQuestionMark,
  news: Newspaper,
  updates: History,
  deadlines: CalendarClock,
  bookmarks: Bookmark,
  discussions: MessagesSquare,
  editor: FilePen,
  notificationSettings: Bell,
  about: Info,
  account: CircleUser,
  signIn: LogIn,
  more: LayoutGrid,
}
