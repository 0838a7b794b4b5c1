import MarkdownIt from 'markdown-it';

/**
 * The server checks a lesson with the same parser that the app draws it with, so both see the
 * same pictures and links. HTML stays plain text.
 */
export const lessonMarkdown = new MarkdownIt({ html: false, typographer: true }).disable(
  // It would turn "(c)" and "(r)" in a list of options into symbols.
  'replacements',
);
