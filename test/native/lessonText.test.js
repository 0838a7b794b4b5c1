import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LessonText } from '../../src/Screens/Learn/LessonText.js';
import { AccountContext } from '../../src/Stores/context.js';

const PICTURE = { url: '/v1/lessons/1/pictures/a', width: 40, height: 10 };

/** A phone crashes on words outside a Text, which a browser lets pass. */
function looseWords(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseWords);
}

function show(bodyMarkdown) {
  const lessons = { picture: () => ({ data: 'data:image/webp;base64,' }), loadPicture() {} };
  render(
    <AccountContext value={{ lessons }}>
      <LessonText lesson={{ bodyMarkdown, pictures: [PICTURE] }} />
    </AccountContext>,
  );
}

test('every kind of Markdown is drawn', () => {
  show(
    [
      `Before ![A path](${PICTURE.url}) after`,
      '## A *calm* heading',
      'One line\nwrapped, **then\\\nbroken**, with `code` and ~~a slip~~.',
      '3. Third\n4. Fourth\n   - Nested\n   -',
      '> **Call now.**',
      '| Day | Mood |\n| --- | ---: |\n| Monday | Calm |',
      '---',
      '```\nverbatim\n```',
    ].join('\n\n'),
  );
  expect(looseWords(screen.toJSON())).toEqual([]);
  expect(screen.getByRole('heading', { name: 'A calm heading' })).toBeOnTheScreen();
  expect(screen.getByLabelText('A path')).toBeOnTheScreen();
  for (const words of [/^One line wrapped/, '4.', 'Nested', 'Call now.', 'Monday', 'verbatim']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test("only web links open, and only the lesson's own pictures load", () => {
  show('[A page](https://example.org/) or [an app](sms:123) ![Remote](https://example.org/a.png)');
  fireEvent.press(screen.getByText('an app'));
  fireEvent.press(screen.getByRole('link', { name: 'A page' }));
  expect(Linking.openURL.mock.calls).toEqual([['https://example.org/']]);
  expect(screen.queryByLabelText('Remote')).toBeNull();
});
