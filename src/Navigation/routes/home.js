import House from 'lucide-react-native/icons/house';
import { BadgesScreen } from '../../Screens/Badges/BadgesScreen.js';
import { CorrectDateScreen } from '../../Screens/Home/CorrectDateScreen.js';
import { HomeScreen } from '../../Screens/Home/HomeScreen.js';
import { ResetScreen } from '../../Screens/Home/ResetScreen.js';
import { RunsScreen } from '../../Screens/Home/RunsScreen.js';
import { CounterSettingsScreen } from '../../Screens/Settings/CounterSettingsScreen.js';
import { badges } from '../../Strings/badges.js';
import { home } from '../../Strings/home.js';
import { settings } from '../../Strings/settings.js';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab} */
export const homeTab = {
  name: 'Home',
  title: home.title,
  path: '',
  icon: House,
  component: HomeScreen,
};

/** @type {Route[]} */
export const homeRoutes = [
  { name: 'Badges', title: badges.title, path: 'badges', component: BadgesScreen },
  { name: 'Runs', title: home.runs.title, path: 'runs', component: RunsScreen },
  { name: 'Reset', title: home.reset.title, path: 'reset', component: ResetScreen },
  {
    name: 'CorrectDate',
    title: home.correct.title,
    path: 'correct-date',
    component: CorrectDateScreen,
  },
  {
    name: 'CounterSettings',
    title: settings.counter.title,
    path: 'settings/counter',
    component: CounterSettingsScreen,
  },
];
