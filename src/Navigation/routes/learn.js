import BookOpen from 'lucide-react-native/icons/book-open';
import { LearnScreen } from '../../Screens/Learn/LearnScreen.js';
import { LessonScreen } from '../../Screens/Learn/LessonScreen.js';
import { learn } from '../../Strings/learn.js';

/** @import { Route, Tab } from './types.js' */

/** @type {Tab} */
export const learnTab = {
  name: 'Learn',
  title: learn.title,
  path: 'learn',
  icon: BookOpen,
  component: LearnScreen,
};

/** @type {Route[]} */
export const learnRoutes = [
  { name: 'Lesson', title: learn.lesson, path: 'learn/:id', component: LessonScreen },
];
