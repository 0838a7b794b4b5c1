import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { CravingFormScreen } from '../../Screens/Cravings/CravingFormScreen.js';
import { CravingsScreen } from '../../Screens/Cravings/CravingsScreen.js';
import { JournalEntryScreen } from '../../Screens/Journal/JournalEntryScreen.js';
import { JournalScreen } from '../../Screens/Journal/JournalScreen.js';
import { MoodFormScreen } from '../../Screens/Mood/MoodFormScreen.js';
import { MoodListScreen } from '../../Screens/Mood/MoodListScreen.js';
import { MoodScreen } from '../../Screens/Mood/MoodScreen.js';
import { cravings } from '../../Strings/cravings.js';
import { journal } from '../../Strings/journal.js';
import { mood } from '../../Strings/mood.js';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab[]} */
export const logTabs = [
  {
    name: 'Cravings',
    title: cravings.title,
    path: 'cravings',
    screens: { CravingLog: '', Patterns: 'patterns' },
    icon: Waves,
    component: CravingsScreen,
  },
  { name: 'Mood', title: mood.title, path: 'mood', icon: Smile, component: MoodScreen },
  {
    name: 'Journal',
    title: journal.title,
    path: 'journal',
    icon: NotebookPen,
    component: JournalScreen,
  },
];

/** @type {Route[]} */
export const logRoutes = [
  {
    name: 'CravingForm',
    title: cravings.add,
    path: 'cravings/entry',
    component: CravingFormScreen,
  },
  { name: 'MoodList', title: mood.allTitle, path: 'mood/all', component: MoodListScreen },
  { name: 'MoodForm', title: mood.editTitle, path: 'mood/entry/:id', component: MoodFormScreen },
  {
    name: 'JournalEntry',
    title: journal.add,
    path: 'journal/entry',
    component: JournalEntryScreen,
  },
];
