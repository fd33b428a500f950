/** Comma-separated brands that mean shoes, unless the text names another product. */
export const FOOTWEAR_BRANDS = `Stride Rite, StrideRite, See Kai Run, Skechers, Sketchers, Robeez,
  Pediped, Converse, New Balance, Saucony, Merrell, Kamik, Sorel, Birkenstock, Air Jordan`;

/** Comma-separated brands whose children's products are nearly all in one category. */
export const SINGLE_CATEGORY_BRANDS = {
  clothes: `Carter's, OshKosh, Cat & Jack, Old Navy, Baby Gap, babyGap, Gap Kids, GapKids, Gymboree,
    Hanna Andersson, Children's Place, Janie and Jack, Tea Collection, Mini Boden, Garanimals,
    Jumping Beans, Wonder Nation, Kyte Baby, Little Sleepies, Zara, Uniqlo, Patagonia, North Face,
    Nike, Adidas, Under Armour, ${FOOTWEAR_BRANDS}`,
  toys: `LEGO, DUPLO, Mega Bloks, Playmobil, Melissa & Doug, VTech, LeapFrog, Little Tikes, Step2,
    Playskool, Hasbro, Mattel, Barbie, Hot Wheels, Tonka, Nerf, Play-Doh, BRIO, Hape, Green Toys,
    Magna-Tiles, Magnatiles, PicassoTiles, Lovevery, Ravensburger, KidKraft, Baby Einstein,
    Jellycat, Squishmallows, Calico Critters, Little People, Lincoln Logs, Crayola`,
  books: `Dr. Seuss, Eric Carle, Sandra Boynton, Mo Willems, Richard Scarry, Roald Dahl,
    Julia Donaldson, Beatrix Potter, Scholastic, Usborne, Seuss`,
  stroller: 'Bugaboo, Baby Jogger, BOB Gear, Babyzen, Bumbleride, Mountain Buggy, Maclaren',
  car_seat: 'Diono, Clek',
  bike: 'Strider, Woom, Schwinn, Huffy, Prevelo, Retrospec',
  feeding: `Dr. Brown's, Avent, Medela, Lansinoh, Tommee Tippee, Comotomo, Baby Brezza, Béaba,
    Haakaa, ezpz, Bentgo`,
  other: 'Ergobaby, BabyBjörn, Baby Björn, Bumbo, Pampers, Huggies',
};

/** Brands that add to a title but do not decide its category. */
export const MULTI_CATEGORY_BRANDS = `Graco, Chicco, Britax, Evenflo, Safety 1st, Cosco, Maxi-Cosi,
  Nuna, Cybex, UPPAbaby, Peg Perego, Baby Trend, Joovy, Thule, Stokke, Fisher-Price, Skip Hop,
  Munchkin, Infantino, Bright Starts, Radio Flyer, Delta Children, Babyletto, Storkcraft, IKEA,
  Gerber, Boppy, 4moms, Toy Story, Paw Patrol, Peppa Pig, Bluey, Sesame Street, Disney`;

/** Comma-separated model names, with the product that each one is. */
export const PRODUCT_MODELS = [
  {
    category: 'car_seat',
    productName: 'car seat',
    modelNames: `SnugRide, Snug Ride, 4Ever, Extend2Fit, SlimFit, Tranzitions, KeyFit, Key Fit,
      NextFit, MyFit, ClickTight, One4Life, B-Safe, LiteMax, Revolve360, Scenera, Pipa, Rava,
      Sirona, UPPAbaby Mesa, Britax Marathon, Britax Boulevard`,
  },
  { category: 'car_seat', productName: 'booster seat', modelNames: 'TurboBooster, KidFit, GoFit' },
  {
    category: 'stroller',
    productName: 'stroller',
    modelNames: `UPPAbaby Vista, UPPAbaby Cruz, G-Luxe, City Mini, City Select, BOB Revolution,
      Urban Glide, Chicco Bravo, Graco Modes, Nuna Mixx, B-Agile`,
  },
  { category: 'crib', productName: 'play yard', modelNames: "Pack 'n Play, PackNPlay" },
  { category: 'crib', productName: 'bassinet', modelNames: 'SNOO, BassiNest' },
  { category: 'crib', productName: 'crib', modelNames: 'Sniglar, Sundvik' },
  { category: 'feeding', productName: 'high chair', modelNames: 'Tripp Trapp, Antilop' },
  { category: 'toys', productName: 'ride-on', modelNames: 'Cozy Coupe, Power Wheels' },
  { category: 'other', productName: 'activity center', modelNames: 'Jumperoo, ExerSaucer' },
  { category: 'other', productName: 'baby swing', modelNames: 'MamaRoo' },
];
