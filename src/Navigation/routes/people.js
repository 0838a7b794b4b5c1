import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { BlockedPeopleScreen } from '../../Screens/Chat/BlockedPeopleScreen.js';
import { ChatScreen } from '../../Screens/Chat/ChatScreen.js';
import { RoomScreen } from '../../Screens/Chat/RoomScreen.js';
import { SupporterHomeScreen } from '../../Screens/Supporters/SupporterHomeScreen.js';
import { TherapistHome } from '../../Screens/Therapists/TherapistHome.js';
import { chat } from '../../Strings/chat.js';
import { home } from '../../Strings/home.js';
import { careRoutes } from './care.js';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab} */
export const chatTab = {
  name: 'Chat',
  title: chat.title,
  path: 'chat',
  screens: { Rooms: '', Therapists: 'therapists' },
  icon: MessageCircle,
  badge: (stores) => stores.chat.unreadCount,
  component: ChatScreen,
};

/** @type {Tab} */
export const supporterHomeTab = {
  name: 'Home',
  title: home.title,
  path: '',
  icon: House,
  component: SupporterHomeScreen,
};

/** @type {Tab} */
export const inboxTab = {
  name: 'Inbox',
  title: chat.inbox.title,
  path: '',
  icon: Inbox,
  badge: (stores) => stores.chat.inboxCount,
  component: TherapistHome,
};

/** @type {Route[]} */
export const peopleRoutes = [
  { name: 'Room', title: chat.title, path: 'rooms/:roomId', component: RoomScreen },
  {
    name: 'BlockedPeople',
    title: chat.blocked.title,
    path: 'settings/blocked',
    component: BlockedPeopleScreen,
  },
  ...careRoutes,
];
