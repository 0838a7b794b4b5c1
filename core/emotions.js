/**
 * @typedef {object} Emotion
 * @property {string} id
 * @property {string} family
 * @property {string} label
 * @property {string} color Light enough to carry dark text in either theme.
 */

const FAMILIES = [
  { family: 'joy', color: '#F6CF6B', labels: ['Hopeful', 'Proud', 'Grateful'] },
  { family: 'calm', color: '#96D6BF', labels: ['Calm', 'Relieved', 'Content'] },
  { family: 'sadness', color: '#9DC1EE', labels: ['Sad', 'Lonely', 'Tired'] },
  { family: 'fear', color: '#C6B4EC', labels: ['Anxious', 'Stressed', 'Restless'] },
  { family: 'anger', color: '#F3A699', labels: ['Angry', 'Irritated', 'Resentful'] },
  { family: 'shame', color: '#D9BFA8', labels: ['Ashamed', 'Guilty', 'Bored'] },
];

const NO_FAMILY = { family: 'other', color: '#C9CFCC' };

/**
 * What a new server offers, and what the app shows until it has heard from one.
 * @type {Emotion[]}
 */
export const DEFAULT_EMOTIONS = FAMILIES.flatMap(({ family, color, labels }) =>
  labels.map((label) => ({ id: label.toLowerCase(), family, label, color })),
);

/**
 * The same emotions with each family side by side, in the order the families first appear.
 * @param {readonly Emotion[]} emotions
 */
export function groupedByFamily(emotions) {
  const families = [...new Set(emotions.map(({ family }) => family))];
  return families.flatMap((family) => emotions.filter((emotion) => emotion.family === family));
}

/**
 * A mood outlives the list it was chosen from, so every id gets an answer.
 * @param {string} id
 * @param {readonly Emotion[]} offered
 * @returns {Emotion}
 */
export function emotionById(id, offered) {
  const known = [...offered, ...DEFAULT_EMOTIONS].find((emotion) => emotion.id === id);
  return known ?? { id, label: id.charAt(0).toUpperCase() + id.slice(1), ...NO_FAMILY };
}
