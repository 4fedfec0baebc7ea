import { randomUUID } from 'node:crypto';
import type { OptionGroup } from '../../src/domain/pricing.js';
import type { ItemInput } from '../../src/modules/menu/menu.schemas.js';

export type DemoItem = Pick<ItemInput, 'name' | 'price'> & Partial<ItemInput> & { imageName: string };

function createOptionGroup(
  name: string,
  minSelections: number,
  maxSelections: number,
  priceDeltas: Record<string, number>,
): OptionGroup {
  const choices = Object.entries(priceDeltas).map(([choiceName, priceDelta]) => ({
    id: randomUUID(),
    name: choiceName,
    priceDelta,
    soldOut: false,
  }));
  return { id: randomUUID(), name, minSelections, maxSelections, choices };
}

const size = createOptionGroup('Size', 1, 1, { Regular: 0, Large: 200 });
const extras = createOptionGroup('Extras', 0, 2, { 'Extra egg': 150, 'Extra beef': 400 });
const spice = createOptionGroup('Spice', 1, 1, { Mild: 0, Medium: 0, Hot: 0 });
const ice = createOptionGroup('Ice', 0, 1, { 'Less ice': 0, 'No ice': 0 });

export const DEMO_MENU: Record<string, DemoItem[]> = {
  Popular: [
    {
      name: 'Beef noodle soup',
      price: 1350,
      cost: 420,
      imageName: 'steaming-bowl',
      description: 'Eight-hour broth, braised shin, pickled greens',
      allergens: 'gluten, soy',
      optionGroups: [size, extras],
    },
    {
      name: 'Pork dumplings',
      price: 850,
      cost: 240,
      imageName: 'dumpling',
      description: 'Six pieces with black vinegar and chilli oil',
      allergens: 'gluten, sesame',
    },
    {
      name: 'Tempura prawns',
      price: 1150,
      cost: 460,
      imageName: 'fried-shrimp',
      description: 'Four prawns with yuzu mayo',
      allergens: 'shellfish, egg',
      soldOut: true,
    },
    {
      name: 'Katsu curry',
      price: 1400,
      cost: 410,
      imageName: 'curry-rice',
      description: 'Crisp chicken, mild curry, rice',
      optionGroups: [spice],
    },
  ],
  Noodles: [
    {
      name: 'Dan dan noodles',
      price: 1250,
      cost: 330,
      imageName: 'spaghetti',
      description: 'Minced pork, sesame and Sichuan pepper',
      allergens: 'gluten, peanuts',
      optionGroups: [spice],
    },
    {
      name: 'Seafood hot pot',
      price: 1800,
      cost: 690,
      imageName: 'pot-of-food',
      description: 'Glass noodles, clams and tofu',
    },
  ],
  Rice: [
    {
      name: 'Teriyaki bento',
      price: 1550,
      cost: 500,
      imageName: 'bento-box',
      description: 'Salmon, rice, pickles and salad',
    },
    { name: 'Salmon onigiri', price: 450, cost: 130, imageName: 'rice-ball' },
    { name: 'Steamed rice', price: 300, cost: 40, imageName: 'cooked-rice' },
  ],
  'Small plates': [
    {
      name: 'Sesame greens',
      price: 700,
      cost: 170,
      imageName: 'green-salad',
      description: 'Seasonal leaves, toasted sesame dressing',
    },
    {
      name: 'Five-spice chicken',
      price: 950,
      cost: 290,
      imageName: 'poultry-leg',
      description: 'Twice fried, with lime',
    },
  ],
  Drinks: [
    { name: 'Milk tea', price: 550, cost: 110, imageName: 'bubble-tea', optionGroups: [ice] },
    { name: 'Jasmine tea', price: 350, imageName: 'teacup-without-handle' },
    { name: 'Lychee cooler', price: 600, cost: 140, imageName: 'tropical-drink', optionGroups: [ice] },
  ],
  Desserts: [
    { name: 'Egg custard', price: 500, cost: 120, imageName: 'custard', allergens: 'egg, milk' },
    { name: 'Mango shaved ice', price: 750, cost: 200, imageName: 'shaved-ice' },
  ],
};
