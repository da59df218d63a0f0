import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../support/actions';
import { openFault } from '../../support/openFault';
import { renderApp } from '../../support/renderApp';

const FAULT_TITLES = [
  'Tip dry',
  'Spiderwebbing',
  'Orange peel',
  'Cobwebbing',
  'Spatter',
  'Grainy finish',
  'Runs',
  'Clogging',
  'Bubbles in the cup',
  'Cloudy finish',
];

beforeEach(() => renderApp());

test('lists tip dry, spiderwebbing and orange peel before the other faults', async () => {
  await openTab('Troubleshooting');

  const tiles = screen.getAllByRole('button', { name: /, / });
  expect(tiles.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual(FAULT_TITLES);
});

test.each(FAULT_TITLES)('the %s tile opens its illustrated card', async (title) => {
  await openFault(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /^What you (see|want): / })).toHaveLength(2);
});

test('"Having problems?" opens the list although a card was left open', async () => {
  await openFault('Runs');
  await openTab('Calculator');

  await pressButton('Having problems?');

  expect(screen.getByText('Which one looks like your spray?')).toBeOnTheScreen();
});
