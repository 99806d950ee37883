import { cardsOf, sidesOf, slide, span } from './pages';

const ORDINARY = slide('Tides', [
  '• The Moon pulls the sea into two bulges',
  '• Most coasts see two tides a day',
]);
const PHOTO = { left: 200, right: 600, top: 260, bottom: 500, kind: 'picture' };

const pictured = (title, lines = []) => ({
  ...slide(title, lines),
  figures: [{ ...PHOTO, identity: title }],
});
const frontsAfterOrdinary = async (...pages) => (await cardsOf(ORDINARY, ...pages)).map(({ front }) => front);

test.each([
  ['a worked example', slide('Tide table example', ['• The boat leaves at noon and returns by dusk'])],
  ['course logistics', slide('Before Friday', ['• The harbour report is due on Friday at noon'])],
  ['a remark to the class', slide('Gauges', ['• Of course you can combine them all'])],
  ['open questions', slide('Currents', ['• Where does the water go?', '• What drives it there?'])],
  ['a back that starts midway', slide('Neap tides', ['• which are the weakest of the month'])],
  ['a line of code', slide('Reading a gauge', ['• Call it once for each hour', 'level = gauge.read(hour);'])],
  ['a calculation', slide('Range', ['• So the range = 4.2 − 1.1 = 3.1 and half = 1.55'])],
  [
    'a flattened formula',
    slide('Period', ['• The sum over all waves of a_(i+1) gives the height of the sea']),
  ],
  ['a title that names nothing', slide('Summary', ['• Water moves in many ways along a coast'])],
  ['a photograph', pictured('A day at the harbour')],
  ['a photograph with a prompt', pictured('Low water', ['• Quite a sight in the early morning'])],
  ['a repeated title over something else', slide('Tides', ['• Harbours silt up and must be dredged'])],
])('%s gives no card', async (_, page) => {
  expect(await frontsAfterOrdinary(slide('Waves', ['• Wind drags the surface into ridges']), page)).toEqual([
    'Tides',
    'Waves',
  ]);
});

test.each([
  ['dates', slide('The great flood', ['• 1953 brought the surge', '• 1958 saw the first barrier'])],
  [
    'a formula among words',
    slide('Wave speed', ['• A wave moves at its length times its frequency, v = fλ']),
  ],
  ['an election', slide('Turnout', ['• Fewer people vote in midterm elections'])],
  ['a list of examples', slide('Examples of estuaries', ['• The Thames, the Severn and the Humber'])],
  ['a diagram', pictured('Structure of a delta')],
  ['an explained picture', pictured('Spits', ['• A ridge of sand that drift builds out from a coast'])],
])('%s still gives a card', async (_, page) => {
  expect(await frontsAfterOrdinary(page)).toHaveLength(2);
});

test('a deck of named pictures gives a card for each', async () => {
  const names = ['Basalt', 'Granite', 'Slate', 'Marble'];
  const deck = [slide('Rocks', []), ...names.map((name) => pictured(name))];
  expect(await cardsOf(...deck)).toMatchObject(
    names.map((front) => ({ front, picture: { left: expect.any(Number) } })),
  );
});

test('the rows of a phrase table may be questions and small words', async () => {
  const rows = [
    ['Spanish', 'English'],
    ['¿Qué tal?', 'How are you?'],
    ['pero', 'but'],
    ['entonces', 'then'],
  ];
  const page = slide('Vocabulary', []);
  page.spans.push(
    ...rows.flatMap((cells, row) =>
      cells.map((cell, at) => span(cell, 50 + at * 300, 130 + row * 40, { size: 18 })),
    ),
  );
  expect((await sidesOf(ORDINARY, page)).slice(1)).toEqual(rows.slice(1));
});

test('a back loses the echo of its title, a break made by hand and a closing question', async () => {
  const page = slide('Surges', [
    '• Surges',
    '• Low pressure lifts the sea',
    '• Onshore wind piles water against',
    'the coast',
    '• What can a town do?',
  ]);
  expect(await sidesOf(page)).toEqual([
    ['Surges', '• Low pressure lifts the sea\n• Onshore wind piles water against the coast'],
  ]);
});
