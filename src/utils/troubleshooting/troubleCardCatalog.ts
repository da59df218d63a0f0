import * as v from 'valibot';

import { troubleCardSchema, type TroubleCard } from './troubleCard';
import troubleCardsJson from './troubleCards.json';

export const TROUBLE_CARDS: readonly TroubleCard[] = v.parse(
  v.array(troubleCardSchema),
  troubleCardsJson,
);

export function getTroubleCard(cardId: string): TroubleCard {
  const card = TROUBLE_CARDS.find(({ id }) => id === cardId);
  if (!card) throw new Error(`No trouble card has the id "${cardId}".`);
  return card;
}
