import { createTokenSet } from './foodTokens';

export const COOKED_TOKENS = createTokenSet(`
  cooked boiled steamed grilled chargrilled broiled baked roast poached braised seared sauteed stewed microwaved
  barbecued leftover precooked rotisserie`);

export const UNCOOKED_TOKENS = createTokenSet('raw dry dried uncooked');

/** Words for size, cut, quality and packaging. They can select between foods, but never rule one out. */
const DESCRIPTOR_TOKENS = createTokenSet(`
  a an the of some my your any few little bit more extra additional about approximately each per other good best
  quality fine nice favorite favourite very well just only total optional needed desired such style type kind variety
  small medium large big jumbo giant mini baby tiny size sized thin thick long short heaped heaping level scant generous
  fresh freshly ripe overripe firm soft young tender organic natural pure real plain regular standard classic original
  homemade home made store bought shop prepared ready free range wild farmed mixed assorted species unspecified raw dry
  uncooked cold chilled cool cooled warm warmed lukewarm boiling frozen thawed defrosted room temperature melted softened
  chopped diced minced sliced grated shredded crushed cubed ground cracked crumbled torn halved quartered julienned cut
  shaved slivered snipped flaked smashed bruised pounded beaten whisked sifted sieved squeezed strained drained rinsed
  washed cleaned scrubbed trimmed peeled unpeeled cored seeded deseeded seedless pitted stoned stemmed hulled shelled
  shucked deveined boned boneless skinless skinned skin bone meat toasted blanched soaked packed divided separated split
  finely coarsely coarse roughly thinly thickly lightly loosely firmly tightly slightly whole half unwaxed unbleached
  unsalted salted unsweetened unflavored virgin fullfat lean can jar jarred bottle bottled package packet pack bag box
  carton container tub pot cup glass mug bowl plate serving portion helping side scoop shot slice piece chunk cube strip
  wedge round sliver segment spear floret leaf sprig stalk stem stick bunch head bulb clove pod ear fillet rasher link
  sheet square block knob pinch dash splash drizzle handful top tip cap thread strand shaving branch
  curl button blend mild clean picked julienne matchstick ribbon sprinkle sip rare done`);

/** Words that change a food's energy, so that a food without the word is not a match. */
export const SIGNIFICANT_TOKENS = createTokenSet(`
  fried battered breaded crispy stuffed candied crystallized glazed creamed creamy pickled dried dehydrated powdered
  condensed concentrated sweetened diet zero light skinny nonfat lowfat sugarfree nonalcoholic vegan vegetarian keto
  protein double triple loaded no not without and with or`);

/** Kinds whose members differ widely: "Waldorf salad" is not a match for "salad". */
export const GENERIC_KIND_TOKENS = createTokenSet(`
  salad soup stew curry sauce dip pie tart cake pudding bar sandwich wrap roll burger shake drink beverage snack candy
  dessert food meal mix paste powder cream`);

/** Kinds for which another food's name is only a flavor: "raspberry jam" is a match for "jam". */
export const FLAVORED_KIND_TOKENS = createTokenSet(`
  jam jelly preserves marmalade chutney vinegar oil tea extract essence syrup honey mustard salt sugar seasoning flour
  stock broth bouillon gravy vinaigrette salsa pesto hummus liqueur brandy vodka juice smoothie milkshake sorbet gelato
  muffin scone cookie biscuit donut bagel pancake waffle cheesecake brownie granola cracker crisps pizza risotto quiche
  omelet ravioli tortellini sausage lettuce mushroom tomato`);

/** Tells whether `token` says which food is meant, as opposed to its size, cut or cooking method. */
export function isContentToken(token: string): boolean {
  return !DESCRIPTOR_TOKENS.has(token) && !COOKED_TOKENS.has(token);
}
