import { Resource } from '../../Stores/Resource.js';

/**
 * The Markdown renderer, kept out of the first web bundle. Unlike React's `lazy`, a resource can be
 * loaded ahead of time, and tried again after the connection failed it.
 */
export const lessonRenderer = new Resource(() => import('./LessonText.js'));
