import NotebookPen from 'lucide-react-native/icons/notebook-pen';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab[]} */
export const logTabs = [
  { name: 'Journal', title: 'Journal', path: 'journal', icon: NotebookPen, component: () => null },
];

/** @type {Route[]} */
export const logRoutes = [];
