import { pressButton } from './actions';

/** Opens the card with `title`, starting from the calculator. */
export async function openFault(title: string) {
  await pressButton('Having problems?');
  await pressButton(new RegExp(`^${title},`));
}
