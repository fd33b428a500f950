/**
 * Comma-separated product names, spelled as they appear inside a title. Matching ignores case and
 * plurals, and the longest name wins: "crib sheet" is not a crib, and "bath book" is a book.
 */

export const FOOTWEAR_NAMES = `shoes, boots, rain boots, rainboots, snow boots, snowboots, booties,
  sneakers, sandals, slippers, cleats, moccasins, loafers, flats, clogs, flip-flops, wellies,
  galoshes, high tops, Mary Janes, Crocs, Uggs, Keens, footwear`;

export const SKATE_NAMES = 'skates, ice skates, roller skates, rollerblades';

export const PRODUCT_NAMES = {
  clothes: `${FOOTWEAR_NAMES}, clothes, clothing, outfit, onesies, bodysuits, romper, jumpsuit,
    sleepers, footies, pajamas, pyjamas, PJs, jammies, nightgown, sleep sack, sleepsack, swaddle,
    robe, coat, winter coat, raincoat, rain jacket, jacket, parka, puffer, windbreaker, snowsuit,
    snow suit, snow pants, snow bibs, vest, sweater, cardigan, hoodie, sweatshirt, pullover, shirt,
    T-shirt, tshirt, blouse, pants, trousers, jeans, leggings, sweatpants, overalls, dungarees,
    dress, skirt, tutu, leotard, tights, socks, underwear, swimsuit, swim suit, bathing suit,
    swim trunks, rash guard, hat, sun hat, beanie, mittens, gloves, scarf, costume, uniform`,
  toys: `${SKATE_NAMES}, toy, puzzle, jigsaw puzzle, floor puzzle, wooden puzzle, jigsaw,
    building blocks, wooden blocks, building set, magnetic tiles, doll, baby doll, dollhouse,
    doll house, action figure, stuffed animal, stuffie, plushie, teddy bear, teddy, puppet,
    board game, card game, memory game, train set, train table, race track, toy cars, dump truck,
    fire truck, play kitchen, play food, tea set, playset, play set, play mat, playmat, play gym,
    play tent, activity cube, activity table, water table, shape sorter, stacking rings,
    stacking cups, stacker, rattle, teether, bath toys, rocking horse, ride-on, push walker,
    marble run, xylophone, easel, craft kit, science kit, flash cards, ball pit, soccer ball,
    baseball glove`,
  books: `book, board book, picture book, chapter book, bath book, coloring book, activity book,
    storybook, workbook, early reader, graphic novel, comics, paperback, hardcover, bedtime stories,
    fairy tales, nursery rhymes, encyclopedia, dictionary`,
  stroller: `stroller, double stroller, jogging stroller, umbrella stroller, travel stroller,
    stroller wagon, travel system, pram, pushchair, push chair, buggy`,
  car_seat: `car seat, carseat, infant car seat, convertible car seat, infant seat, car seat base,
    booster seat, booster, backless booster, high-back booster`,
  crib: `crib, mini crib, convertible crib, travel crib, cot, bassinet, cradle, co-sleeper,
    bedside sleeper, Moses basket, play yard, playard, playpen, play pen`,
  bike: `bike, bicycle, balance bike, tricycle, trike, scooter, training wheels, bike trailer,
    bike seat, helmet, bike helmet, BMX`,
  feeding: `high chair, highchair, feeding booster, table booster, feeding seat, feeding set,
    bottles, baby bottles, bottle warmer, sterilizer, drying rack, breast pump, nursing pillow,
    nursing cover, milk storage bags, bibs, burp cloths, sippy cups, straw cups, suction plates,
    utensils, baby food maker, lunch box, lunchbox, bento box`,
  other: `baby carrier, baby wrap, ring sling, baby monitor, baby gate, safety gate, baby swing,
    bouncer, bouncy seat, activity center, baby bath, bathtub, potty, step stool, diapers, nappies,
    diaper bag, diaper pail, changing pad, changing table, mattress, crib mattress, crib sheets,
    bedding, blanket, quilt, towels, toddler bed, bed rail, dresser, bookshelf, book shelf, bookcase,
    toy box, toy chest, backpack, book bag, sleeping bag, night light, sound machine, humidifier,
    footmuff, rain cover, cup holder, organizer, adapter`,
};

/** Words that name the product in a typed title, but are too common to trust in a photo. */
export const TITLE_ONLY_PRODUCT_NAMES = {
  clothes: 'tops, tees, shorts, joggers, fleece, jersey, polo, suit, cap',
  toys: `blocks, bricks, game, ball, cars, trucks, train, tractor, robot, dinosaur, bear, bunny,
    plush, figures, kitchen, drum, piano, wagon, kite, slide, mobile`,
  books: 'stories, novel, reader, atlas',
  feeding: 'cups, plates, bowls, spoons, formula',
  other: `carrier, monitor, gate, swing, rocker, tub, bed, sheets, pillow, lamp, cover, liner,
    protector, mirror, hangers, rack, storage`,
};

/** Book titles and series that identify a cover. */
export const BOOK_TITLES = `Goodnight Moon, The Very Hungry Caterpillar, Brown Bear Brown Bear,
  Where the Wild Things Are, The Cat in the Hat, Green Eggs and Ham, Chicka Chicka Boom Boom,
  The Snowy Day, Guess How Much I Love You, The Gruffalo, Dear Zoo, Little Blue Truck,
  Pat the Bunny, The Giving Tree, The Rainbow Fish, Dragons Love Tacos, Llama Llama Red Pajama,
  Pete the Cat, Curious George, Frog and Toad, Elephant & Piggie, Berenstain Bears,
  Magic Tree House, Junie B. Jones, Diary of a Wimpy Kid, Captain Underpants, Charlotte's Web,
  Mother Goose, Puss in Boots, Fox in Socks`;
