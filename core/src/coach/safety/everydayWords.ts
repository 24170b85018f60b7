import { createPhrasePattern, splitWordList } from './prepareText';

/** Words from the names of foods and exercises. */
export const EVERYDAY_WORDS: ReadonlySet<string> = new Set(
  splitWordList(`
  abduction acai acorn adduction adductor adobo adzuki agar agave ahi alcoholic ale alfalfa alfredo allspice almond
  alpen amaranth americano ancho anchovies anchovy angelfood anise aperol apple applebees applesauce apricot arborio
  arepa arnold arrowroot arroz artichoke arugula asada asiago asian asparagus aspartame assisted atta avo avocado axle
  babybel babyfood backribs backstroke bacon bagel baguette baileys bake baked baker baking baklava balsam balsamic
  bamboo band banger banh bao barbecue barbell barley basil basmati batter battered battle bbq bean beans beef beer
  beet bell belt beluga benedict bengal berbere berries berry besan beverage bibimbap bicycle biking biltong bircher
  biscuit bison bisque blackberries blackcurrant blackeyes blanched blended blender blt blueberries blueberry boba
  bodyweight boiled boiling bolar bologna bolognese bolthouse boned boneless bouillon bowl boxing braised bran
  bratwurst breadcrumbs breaded breadfruit breading breadstick bream breast breaststroke brewed breyers brie brine
  brinjal brioche brisk brisket broadbean broccoli broil broiled broiler broth browned brownie bruschetta brussels
  buckwheat buddha buffalo bulgarian bulgogi bulgur bumper bun bunuelos burger burpee burrito butter butterbur
  butterfly buttermilk butternut butterscotch butty cabbage cabernet cable cacao cacio caesar cake calf calzone
  camembert campbells candied candies cane canned cannellini canola cantaloupe caper capon cappuccino caprese caramel
  caraway carbohydrate carbonara carbonated cardamom caribou carne carob carrabbas carrot carton cashew cassava
  casserole catfish cauliflower caviar cayenne celeriac celery cereal chaat challah chana chanterelle chapati chard
  chayote cheddar cheerios cheeseburger cheesecake cheesesteak cheesy cheez cherries chestnut chex chick chickpea
  chicory chile chili chilies chimichurri chinese chinook chinup chipotle chive chobani choc chocolatey choi chopped
  chorizo chow chowder chrysanthemum chump chunky churro chutney ciabatta cider cilantro citrus clam clamshell clap
  clementine clif climber climbing clove cluster coarse cob cobbler coca coco cocoa coconut coffeecake coho coke cola
  colada colby coleslaw collard comte condiment cone confection confectioner consomme cookie copenhagen cordial
  coriander corn cornbread corned cornflakes cornish cornmeal cornstarch cortado cossack cotija cotta cottage
  cottonseed couscous cow cowpeas crab cracker cran cranberries crawl crayfish creamed creamy creme crepe cress
  crimini crisp crispbread crispy croissant crookneck crossfit croutons crowder crumble crumpet crunch crunchy crusher
  crust crustacean cuban cube cubed cucumber cumin cupcake curly currant curry curtsy custard cutlet cycling daal dahi
  daikon daiquiri dal danish dannon deboned decaffeinated defatted deli delt dennys deviled dice diced digiorno dill
  dip dips dish dishes domino doner donkey donut doorway doritos dosa dough doughnut dressing dried drumstick duck
  duckling dulce dumbbell dumpling durian dutch eclair edam edamame eel eggnog eggo eggplant elk elliptical empanada
  emu enchilada endive enoki entree erg escalope evaporated evoo fajita falafel farina farmed farmer farmhouse farro
  fava feijoa fennel fermented feta fettuccine fig filbert filet fillet fizzy flaked flan flank flapjack flatbread
  flatfish flavor flavored flax flaxseed flexor floret flounder flour flower floweret fluffy focaccia fondant fontina
  football footlong foreshank frankfurter frappe frappuccino freekeh french fresco fried frijoles frittata frog froot
  frosted frosting frosty fructose fruitcake fry fryer frying fudge gainer gallo garbanzo gardenburger garlic gatorade
  gazpacho gelatin gelato gerber gerolsteiner ghee gherkin giblet gin gingerbread gingersnap gizzard glaze glazed
  glute gluten glutino glutinous gnocchi gobi goblet gochujang goldfish golean golf goose gooseberries goreng gouda
  gourd graham granola granulated grape grapefruit gras grated gratin gravlax gravy greek grill grilled grillers grip
  grit groat ground groundnut grouper gruyere guac guacamole guava gumbo gumdrop gyoza habanero hack haddock hake
  halibut halloumi halva ham hamburger hamstring handstand hanging haribo haricot harissa harvest hash hazelnut heinz
  hemp hershey hiit hike hiking hindshank hoisin hollandaise homestyle hominy honey honeydew horchata horlicks hormel
  horseradish hotcake hotdog hubbard hummus hyacinth hydrogenated hyperextension ice iceberg iced icelandic icing idli
  imitation inchworm incline intervals inverted italian jackfruit jaggery jalapeno jam jambalaya jamon japanese
  jasmine jefferson jellies jello jelly jellybean jerk jerky jicama jigger jog jogging juice juicy jump jumping jumps
  kabob kalamata kale kashi kat katsu keebler kefir kellogg kernel ketchup kettle kettlebell kfc kickback kielbasa
  kimchi kipper kippered kitchen kitkat kiwi kiwifruit klondike kneel kneeling kofta kohlrabi kombucha korma kraft
  krispies krispy kroc kumara kumquat labneh lactofree lactose ladyfinger lager laksa lamb lambsquarters landmine
  larabar lard larsen lasagna lasagne lassi lat lateral latino latte leafy lean leavened leavening leche leek lemon
  lemonade lemongrass lentil lentils lettuce lightly lima lime limeade lingcod linguine liqueur litchi liverwurst loaf
  lobster loin lolly loma lotus lowfat lucozade lulo luncheon lupin lychee mac macadamia macaron macaroni macaroon
  macchiato machine mahi mahimahi maize makhani maki malt malted manchego mandarin mango manhattan maple margarine
  margarita margherita marinade marinara marjoram marmalade marshmallow martini marzipan masa masala mascarpone mash
  mashed matcha matzo mayer mayo mayonnaise mcdonalds mcmuffin meatball meatless meatloaf medallion mediterranean
  medjool medley mein melba melon melt meringue mexican mezcal microwavable microwave microwaveable microwaved
  microwaving milk milkfat milkshake millet mimosa mince minced minestrone mint mirin miso mocha mojito molasses
  mollusk momos monkfish monterey moong moose morel morningstar mortadella mountain moussaka mousse mozzarella
  muenster muesli muffin mug mulberries muller mullet multigrain mung mushroom mushy mustard mutton naan nabisco nacho
  nasi nasoya natto navajo nectar nectarine neeps negroni nestle neufchatel newmans nicoise nigari nigiri nonfat
  noodle noodles nopales nordic nori nougat nugget nut nutella nutmeg nuts oat oatcake oatmeal oblique octopus oikos
  okra oleic olive omelet omnivore onigiri onion orange oregano oreo orzo ostrich ounce ovaltine oven overhead oyster
  paddle paella pakora pallof palm pan pancake paneer panini panna papa papaya paprika paratha parboiled parfait parm
  parma parmesan parsley parsnip paste pasteurized pastor pastrami pastries pastry pasty pate pattie patty pavlova pea
  peach peaches peanut peanuts pear pearled pecan pecorino pectin peel pekin pendlay pendulum penne pepe pepper
  peppercorn pepperidge pepperoni pepsi perch persimmon pesto pheasant philadelphia pho phyllo pickle pickled picnic
  pico pie pierogi pigeon pigeonpeas pike pilaf pilates pillsbury pimenton pina pine pineapple pinot pinto pistachio
  pistol pita pitted plain plank plant plantain platter plum plyometric poached podded poha polenta polish pollock
  pomegranate pomelo pomodoro popcorn popeyes poppadom popped poppy poppyseed popsicle pork porridge portabella
  porterhouse pose pot potato potatoes poultry pounder powerade prawn preacher precooked preserve pressed pretzel
  pringles prone prosciutto provolone prune pudding pulldown pullover pullup pulp pumpernickel pumpkin pupusa puree
  pushdown pushup quad quail quaker quark quart quesadilla queso quest quiche quince quinoa quorn raab rabbit rack
  raclette radicchio radish radishes raisin raita rajma ralston ramen ranch rapeseed raspberries ratatouille ravioli
  raw recumbent redcurrant reeses refried relish rhubarb rib ribeye ricotta rind rinsed rioja ripe risotto roast
  roasted rocket rogan roll roller rollout romaine romanian romano rooibos rope roquefort rosemary rotation rotisserie
  rowing rucking rum rump runny rusk russet russian rutabaga rye ryvita saccharin saddle safflower salami salisbury
  salmon salsa salsify salted saltine salty samosa sandbag sandwich sandwiches sangria satay saturated sauce
  sauerkraut sausage sauteed sauvignon savory savoy scallion scalloped scone scotch scrambled seafood seasoned
  seasoning seated seaweed seed seeded seedless seekh seitan seltzer semisweet semolina serrano sesame shakshuka
  shallot shank shawarma sheep shell shellfish shepherd sherbet sherry shiitake shish shoppe shortbread shortening
  shortribs shoshone shoyu shrimp shrug silk silken silver simmered sirloin sissy situp skater skewer skiing skim
  skimmed skinless skirt skittles skyr slam slaw sled slice sliced slider slimfast slug smoothie smuckers snackfood
  snapper snatch snicker soccer sockeye sole somen sorbet sorghum sorrel soup sour sourdough soya soybean soylent
  soymilk spag spaghetti spaghettios spam spanish spareribs sparkling spear spelt spice spicy spider spin spinach
  spiral spirit spirits sponge sprig sprint sprite spritz sprout sprouted squab squash squid sriracha stair stalk
  stance starburst starch stationary steak steam steamed steller stevia stew stewed stewing stilton stove straightneck
  strained straw strawberries strawberry stride striploin stroganoff strudel stuffed stuffing submarine subway
  succotash sucralose suet sumo sundae superman superset surimi sushi suspension svend swanson sweetbread sweetcorn
  sweetened sweetener swing swordfish tabasco tabbouleh taco tagliatelle tahini tallow tamale tamari tamarind tandoori
  tangerine tapenade tapioca taquitos taro tarragon tartar tater tea teacake tempeh tempo tenderloin tennis teriyaki
  thai thrust thruster thyme tibialis tiger tikka tilapia tiramisu toast toasted toaster toastie toffee tofu tomatillo
  tomato tomatoes tonkotsu tortellini tortilla tostada tostitos towel trail trap treadmill treat triceps trifle tripe
  trotter truffle tuna turbot turkey turkish turnip turnover turtle tuscan twix tzatziki udon unbaked uncooked
  underhand unenriched unflavored unsalted unsweetened upright valencia vanilla veal venison verde vermicelli vienna
  viking vinaigrette vinegar vitasoy vodka wafer waffle wagyu wakame walnut warrior wasabi waterchestnut watercress
  watermelon wedge weet weetabix weighted wendys wheat wheaties whip whipped whipping whiskey whitefish whiting
  whopper windmill wine wing winged wok wonton woodchop worcestershire worthington wrap yam yambean yardlong yates
  yellowfin yoga yoghurt yogurt yolk yorkshire zercher zest ziti zottman zucchini
`),
);

/** The subjects that the coach does advise on. */
export const EVERYDAY_TOPIC_PATTERN = createPhrasePattern(
  'eat(?:ing|en)?|ate|cook\\w*|foods?|meals?|breakfast|lunch|dinner|snacks?|dessert|recipes?|menu|portions?|servings?',
  'k?cals?|calories?|proteins?|carbs?|fats?|macros?|sugar|fib(?:er|re)|sodium|salt|diet|deficit|surplus|bulk|appetite',
  'whey|casein|shakes?|bars?|rice|pasta|bread|oats|eggs?|chicken|fruit|bananas?|gels?|coffee|espresso|water',
  'veg\\w*|salad|soda|sweets|candy|chocolate|chips|fries|pizza|cheese|dairy|meat|takeout|junk|keto|fasting|(?:my|a|the) cut|maintenance',
  'train(?:ing)?|work(?:ing)? ?outs?|exercis(?:es?|ing)|gym|lift(?:s|ing)?|sets?|reps?|cardio|sessions?|deload|rests?|recovery',
  'runs?|running|walk(?:s|ing)?|swim(?:ming)?|rides?|bike|route|miles?|mileage|km|\\d+k|race|marathon|steps|stretch\\w*|warm ?up',
  'squats?|bench|deadlifts?|press|rows?|curls?|lunges?|legs?|kg|lbs?|weights?|muscles?|plan|program|goal|targets?',
  'sleep|readiness|score|hrv|mood|progress|how am i doing|photos?|app',
);

/** Exercises whose words have other senses one by one, and a count of sets and reps. */
export const EXERCISE_PHRASE_PATTERN = new RegExp(
  createPhrasePattern(
    '(?:push|pull|chin|sit|v) ?ups?(?! (?:my|the|to))|step ups|med(?:icine)? balls?|double unders|face pulls?|dead (?:bug|hang)s?',
    '(?:power|hang) cleans?|(?:front|knee) raises?|wall (?:sit|ball)s?|hollow holds?|back extensions?|\\d+x\\d+',
  ),
  'g',
);
