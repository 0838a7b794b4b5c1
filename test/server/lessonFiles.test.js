import assert from 'node:assert/strict';
import { symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { readLessons } from '../../server/modules/lessons/lessonFiles.js';
import { drawing, lessonFile, lessonFolder } from '../support/lessonFolder.js';

async function read(files) {
  const folder = lessonFolder(files);
  const { lessons, faults } = await readLessons([folder]);
  return { lessons, faults: faults.map((fault) => fault.replaceAll(folder + path.sep, '')) };
}

async function readOne(files) {
  const { lessons, faults } = await read(files);
  assert.deepEqual(faults, []);
  return lessons[0];
}

const withPicture = (source) => lessonFile({}, `![A path](${source})\n\nWalk.`);

test('a file saved on Windows gives the same lesson', async () => {
  const pictures = { 'art/_path.svg': drawing('teal') };
  const windows = `\ufeff${withPicture('.\\art\\_path.svg').replaceAll('\n', '\r\n')}`;
  assert.deepEqual(
    await readOne({ ...pictures, 'A Walk.MD': windows }),
    await readOne({ ...pictures, 'a-walk.md': withPicture('art/_path.svg') }),
  );
});

test('no-break spaces from a web page are read as spaces', async () => {
  const text = lessonFile({}, '## A heading\n\n- An item');
  const pasted = text.replaceAll(' ', '\u00a0');
  assert.deepEqual(await readOne({ 'a.md': pasted }), await readOne({ 'a.md': text }));
});

test('front matter is read as people type it', async () => {
  const text =
    '\n--- \nTitle:  1984 \nAudience: Supporters\ntopic: Books\npremium: Yes\norder:\n---\nHi';
  const { title, audience, premium, slug } = await readOne({ 'reading/index.md': text });
  assert.deepEqual([title, audience, premium, slug], ['1984', 'supporter', true, 'reading']);
});

test('a slug keeps the id when the file is renamed', async () => {
  const renamed = await readOne({ 'final-v2.md': lessonFile({ slug: 'a-walk' }) });
  assert.equal(renamed.id, (await readOne({ 'a-walk.md': lessonFile() })).id);
});

test('every way of writing a picture points at our copy, and only an opening one is the cover', async () => {
  const body =
    'Look.\n\n![a](<my path (1).svg> "Title") ![b](my%20path%20(1).svg) ![c][ref]\n\n[ref]: c.svg';
  const lesson = await readOne({
    'a.md': lessonFile({}, body),
    'my path (1).svg': drawing('teal'),
    'c.svg': drawing('gold'),
  });
  assert.equal(lesson.pictures.length, 2);
  assert.equal(lesson.bodyMarkdown.match(/\/v1\/lessons\//g).length, 3);
  assert.doesNotMatch(lesson.bodyMarkdown, /svg/);
  assert.equal(lesson.coverHash, null);
});

test('a photo is turned upright and loses its metadata', async () => {
  const photo = await sharp({ create: { width: 30, height: 20, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'A private name' } })
    .jpeg()
    .toBuffer();
  assert.ok(photo.includes('A private name'));
  const { pictures } = await readOne({ 'a.md': withPicture('a.jpg'), 'a.jpg': photo });
  const { format, width, height, exif } = await sharp(pictures[0].data).metadata();
  assert.deepEqual([format, width, height, exif], ['webp', 20, 30, undefined]);
});

test("a drawing's script and the files it names leave no trace", async () => {
  const secret = path.join(lessonFolder({ 'secret.svg': drawing('red') }), 'secret.svg');
  const extras = `<script>alert(1)</script><image href="file://${secret}" width="40" height="10"/>`;
  const withExtras = await readOne({
    'a.md': withPicture('a.svg'),
    'a.svg': drawing('teal', extras),
  });
  const plain = await readOne({ 'a.md': withPicture('a.svg'), 'a.svg': drawing('teal') });
  assert.equal(withExtras.coverHash, plain.coverHash);
});

const WRONG_FILES = [
  ['no front matter', '# A walk', /^a\.md: front matter: Start the file/],
  ['no title', lessonFile({ title: undefined }), /^a\.md: title: This is needed/],
  ['a bare colon', lessonFile({ title: 'Help: now' }), /^a\.md: title: .*quote a value/],
  ['a field given twice', lessonFile({ Topic: 'Other' }), /^a\.md: topic: This is given twice/],
  ['an unknown audience', lessonFile({ audience: 'parents' }), /^a\.md: audience: Choose one of/],
  ['a misspelt field', lessonFile({ premum: true }), /^a\.md: premum: There is no such field/],
  ['an unclear premium', lessonFile({ premium: 'maybe' }), /^a\.md: premium: Write true or false/],
  ['paid safety', lessonFile({ premium: true, topic: 'safety' }), /^a\.md: premium: .*always free/],
  ['a word for an order', lessonFile({ order: 'first' }), /^a\.md: order: Choose a whole number/],
  ['no text', lessonFile({}, ''), /^a\.md: text: This is needed/],
  ['too much text', lessonFile({}, 'word '.repeat(30_000)), /^a\.md: .*100 KB at most/],
  ['another encoding', Buffer.from(lessonFile({ title: 'Café' }), 'latin1'), /^a\.md: .*UTF-8/],
  ['a missing picture', withPicture('gone.png'), /^a\.md: picture gone\.png: There is no such/],
  ['a picture that is text', withPicture('a.md'), /^a\.md: picture a\.md: Use an undamaged/],
  ['a remote picture', withPicture('https://example.org/a.png'), /picture https.*lesson's folder/],
  ['a picture on a drive', withPicture('C:\\art\\a.png'), /picture C:.*lesson's folder/],
  ['a space in a path', withPicture('my path.png'), /^a\.md: picture my path\.png: .*spaces/],
  ['no alt text', lessonFile({}, '![](a.png)\n\nWalk.'), /^a\.md: picture a\.png: Describe it/],
];

for (const [fault, content, message] of WRONG_FILES) {
  test(`a file with ${fault} is refused by name and field`, async () => {
    const { faults } = await read({ 'a.md': content });
    assert.equal(faults.length, 1);
    assert.match(faults[0], message);
  });
}

test("a picture outside the lesson's folder is refused, by path or by link", async () => {
  const folder = lessonFolder({
    'outside.svg': drawing('red'),
    'in/by-link.md': withPicture('link.svg'),
    'in/by-path.md': withPicture('..\\outside.svg'),
  });
  symlinkSync(path.join(folder, 'outside.svg'), path.join(folder, 'in/link.svg'));
  const { faults } = await readLessons([path.join(folder, 'in')]);
  assert.equal(faults.filter((fault) => /Put it in the lesson's folder/.test(fault)).length, 2);
});

test('two files with one slug are refused, and a README is not a lesson', async () => {
  const { faults } = await read({
    'a.md': lessonFile(),
    'old/A.md': lessonFile(),
    'README.md': '',
  });
  assert.deepEqual(faults, ['old/A.md: slug: a.md is also "a".']);
});
