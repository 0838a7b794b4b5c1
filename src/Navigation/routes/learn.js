import BookOpen from 'lucide-react-native/icons/book-open';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab} */
export const learnTab = {
  name: 'Learn',
  title: 'Learn',
  path: 'learn',
  icon: BookOpen,
  component: () => null,
};

/** @type {Route[]} */
export const learnRoutes = [];
