import MessageCircle from 'lucide-react-native/icons/message-circle';
import { BlockedPeopleScreen } from '../../Screens/Chat/BlockedPeopleScreen.js';
import { ChatScreen } from '../../Screens/Chat/ChatScreen.js';
import { RoomScreen } from '../../Screens/Chat/RoomScreen.js';
import { chat } from '../../Strings/chat.js';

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

/** @type {Route[]} */
export const chatRoutes = [
  { name: 'Room', title: chat.title, path: 'rooms/:roomId', component: RoomScreen },
  {
    name: 'BlockedPeople',
    title: chat.blocked.title,
    path: 'settings/blocked',
    component: BlockedPeopleScreen,
  },
];
