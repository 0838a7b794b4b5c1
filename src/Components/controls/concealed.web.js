/** @type {typeof import('./concealed.js').concealed} */
export const concealed = {
  'aria-hidden': true,
  inert: true,
  style: { flex: 1, opacity: 0, visibility: 'hidden' },
};
