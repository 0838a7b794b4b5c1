import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab} */
export const chatTab = {
  name: 'Chat',
  title: 'Chat',
  path: 'chat',
  icon: MessageCircle,
  component: () => null,
};

/** @type {Tab} */
export const supporterHomeTab = {
  name: 'Home',
  title: 'Home',
  path: '',
  icon: House,
  component: () => null,
};

/** @type {Tab} */
export const inboxTab = {
  name: 'Inbox',
  title: 'Inbox',
  path: '',
  icon: Inbox,
  component: () => null,
};

/** @type {Route[]} */
export const peopleRoutes = [];
