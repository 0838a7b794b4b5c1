import { useMemo } from 'react';
import Markdown from 'react-native-markdown-display';
import { lessonMarkdown } from '#core/lessonMarkdown.js';
import { font, makeStyles, radius, scaled, space } from '../../Theme/index.js';
import { markdownRules } from './markdownRules.js';

/** @param {{ lesson: import('#core/lessons.js').Lesson }} props */
export function LessonText({ lesson: { bodyMarkdown, pictures } }) {
  const styles = useStyles();
  const rules = useMemo(() => markdownRules(pictures), [pictures]);
  return (
    <Markdown markdownit={lessonMarkdown} rules={rules} style={styles} mergeStyle={false}>
      {bodyMarkdown}
    </Markdown>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const code = { ...font(15, 1.4), color: colors.text, backgroundColor: colors.soft };
  const codeBlock = { ...code, padding: space.md, borderRadius: radius.md };
  const cell = { flex: 1, padding: space.sm };
  return {
    body: { gap: space.lg },
    paragraph: { gap: space.xs },
    prose: font(17, 1.5),
    heading: { marginTop: space.sm, marginBottom: -space.sm },
    strong: { fontWeight: '700' },
    link: { color: colors.primary, textDecorationLine: 'underline' },
    image: { width: '100%', borderRadius: radius.lg },
    list: { gap: space.sm },
    item: { flexDirection: 'row', gap: space.xs },
    marker: { flexShrink: 0, minWidth: scaled(20) },
    itemContent: { flex: 1, gap: space.sm },
    hr: { height: 1, backgroundColor: colors.line },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: {},
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
    th: { ...cell, backgroundColor: colors.soft },
    td: cell,
  };
});
