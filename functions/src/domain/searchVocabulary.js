/** Comma-separated phrases that mean the same in a search. The first one names the stored term. */
export const SYNONYM_GROUPS = [
  'clothes, clothing, apparel',
  'onesie, onsie, bodysuit, body suit, babygrow',
  'pajamas, pyjamas, pjs, pj, jammies, sleepwear',
  'coat, jacket, parka, anorak',
  'sweater, jumper, pullover',
  'sweatshirt, hoodie',
  'pants, trousers, slacks',
  'overalls, dungarees',
  'swimsuit, swim suit, bathing suit, swimwear',
  'tshirt, t-shirt, tee shirt, tee',
  'snowsuit, snow suit',
  'sleepsack, sleep sack, wearable blanket',
  'shoes, footwear',
  'sneakers, tennis shoes, running shoes',
  'mittens, mitts, gloves',
  'stroller, pram, pushchair, push chair, buggy, baby carriage',
  'carseat, car seat',
  'crib, cot',
  'bassinet, bassinette, moses basket',
  'playpen, play pen, play yard, playard, pack n play, packnplay, travel crib, travel cot',
  'bike, bicycle',
  'tricycle, trike',
  'highchair, high chair',
  'lunchbox, lunch box',
  'pacifier, binky, paci, soother, dummy',
  'diaper, nappy',
  'bathtub, bath tub, tub',
  'backpack, back pack, book bag, rucksack',
  'plush, plushie, stuffie, stuffed animal, stuffed toy, soft toy',
  'puzzle, jigsaw',
  'dollhouse, doll house',
  'playmat, play mat',
  'magnatiles, magna tiles, magnetic tiles',
  'gray, grey',
  'boy, little boy, big boy',
  'girl, little girl, big girl',
  'kid, little kid, big kid, kiddo',
  'unisex, gender neutral',
];

/** Words that are searched as their parts, so that "coat" and "rain jacket" find a raincoat. */
export const COMPOUND_WORDS = {
  raincoat: 'rain coat',
  rainboots: 'rain boots',
  wellies: 'rain boots',
  galoshes: 'rain boots',
  flipflops: 'flip flops',
  snowboots: 'snow boots',
  snowpants: 'snow pants',
  sweatpants: 'sweat pants',
  storybook: 'story book',
  boardbook: 'board book',
  boardgame: 'board game',
  breastpump: 'breast pump',
  nightlight: 'night light',
  bookshelf: 'book shelf',
  fisherprice: 'fisher price',
  hotwheels: 'hot wheels',
  babybjorn: 'baby bjorn',
};

/** A search for the key also finds these comma-separated words, but not the reverse. */
export const NARROWER_WORDS = {
  shoes: 'boots, sneakers, sandals, slippers, cleats, moccasins, loafers, booties, crocs',
  shirt: 'tshirt, blouse, polo',
  pants: 'jeans, leggings',
  sweater: 'cardigan',
  hat: 'beanie',
  plush: 'teddy',
  lego: 'duplo',
};

export const STOP_WORDS = `a an the or of for to in on at by with from is are was it this that my our
  your i we me any some free size sz age looking need want please iso anyone does have near nearby stuff
  items things gently`;

/** Dropped from a query that has other terms or a size: "kids bike" finds every bike. */
export const AUDIENCE_WORDS = `baby infant toddler kid child youth teen tween boy girl son daughter
  childrens preschool preschooler unisex`;

/** Words that many listings contain, and that therefore narrow a query least. */
export const FREQUENT_WORDS = `clothes toys books feeding boy girl toddler infant new used good great
  condition set lot bundle bag small big little winter summer wooden red orange yellow green blue
  purple pink brown black white gray`;
