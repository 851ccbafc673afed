import {
  Barcode,
  Bell,
  BookOpen,
  Bookmark,
  CalendarClock,
  CircleQuestionMark,
  CircleUser,
  FileCheck,
  FilePen,
  FileText,
  Gavel,
  History,
  House,
  Info,
  ListOrdered,
  LogIn,
  Megaphone,
  MessageCircleQuestionMark,
  MessagesSquare,
  Newspaper,
  Percent,
  Search,
  Stamp,
} from 'lucide-react'
import { useSession } from '@kardhara/client/account/use-session.ts'
import type { LucideIcon } from 'lucide-react'
import type { DestinationName } from '@kardhara/client/shell/destinations.ts'

export const DESTINATION_ICONS: Record<DestinationName, LucideIcon> = {
  about: Info,
  account: CircleUser,
  acts: BookOpen,
  assistant: MessageCircleQuestionMark,
  bookmarks: Bookmark,
  cases: Gavel,
  checkCitations: FileCheck,
  circulars: FileText,
  codes: Barcode,
  deadlines: CalendarClock,
  discussions: MessagesSquare,
  editor: FilePen,
  faqs: CircleQuestionMark,
  home: House,
  news: Newspaper,
  notifications: Megaphone,
  notificationSettings: Bell,
  orders: Stamp,
  rates: Percent,
  rules: ListOrdered,
  search: Search,
  signIn: LogIn,
  updates: History,
}

export const DESTINATION_GROUPS: ReadonlyArray<{
  name?: 'library' | 'tools'
  destinations: Array<DestinationName>
}> = [
  { destinations: ['home', 'search', 'assistant', 'checkCitations'] },
  {
    name: 'library',
    destinations: [
      'acts',
      'rules',
      'cases',
      'notifications',
      'circulars',
      'orders',
      'faqs',
      'news',
    ],
  },
  {
    name: 'tools',
    destinations: [
      'rates',
      'codes',
      'updates',
      'deadlines',
      'bookmarks',
      'discussions',
    ],
  },
]

export function useFooterDestinations(): Array<DestinationName> {
  const { member, isEditor } = useSession()
  const destinations: Array<DestinationName> = [
    'notificationSettings',
    'about',
    member ? 'account' : 'signIn',
  ]
  return isEditor ? ['editor', ...destinations] : destinations
}
