/** What the search knows about words, whichever piece they name. All are singular and in lower case. */

const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Each line's words can stand for one another. */
export const SAME_THING: readonly string[][] = `
  sofa couch settee
  cabinet cupboard unit
  wardrobe closet armoire robe
  shelf shelving
  bookcase bookshelf
  tv television telly
  fridge refrigerator
  bath bathtub tub
  basin sink washbasin
  toilet wc loo
  hob cooktop stovetop
  dryer drier
  barbecue barbeque bbq grill
  worktop countertop counter
  rug carpet
  lamp light lighting
  crib cot
  trolley cart
  bin trashcan dustbin
  trash garbage rubbish waste
  pouf pouffe
  footstool footrest
  stair staircase
  bike bicycle cycle
  kid child children toddler
  garden outdoor patio outside backyard
  hall hallway entryway entry foyer
  round circular
  rectangle rectangular oblong
  extending extendable extensible expandable extension
  folding foldable fold foldaway collapsible
  reclining recliner
  freestanding standalone
  hung mounted mount floating
  sliding slider
  file filing
  organizer organiser
  center centre
  theatre theater
  slim slimline narrow
  small mini compact
  large big oversized
  california cal
  game gaming
  dog pet puppy
`
  .trim()
  .split('\n')
  .map((line) => line.trim().split(' '));

/** These start what a title says about the piece, after it has named it: "desk with drawers". */
export const JOINING = setOf('with w without for and of on in including inc incl plus featuring by from');

export const IGNORED = setOf('a an the to or my our some size sized style type over up x');

/** Nouns that leave the word before them to say what the thing is: "dining set", "sink unit", "bed frame". */
export const VAGUE = setOf(`
  set suite unit furniture system kit frame storage combination combo collection group pair pack bundle
  top door seat seating base leg arm back cushion cover screen panel model
`);

/** Descriptive words that make it another piece, where the catalog has one. */
export const FORMS = setOf('single double triple round square oval corner portable folding wall floor');

/** Colours, materials and styles. They are never what is looked for, nor a slip for something else. */
export const DESCRIPTIVE = setOf(`
  white black grey gray blue green red pink yellow orange purple brown beige cream ivory navy teal tan taupe gold silver
  charcoal natural dark pale sage mink mustard anthracite graphite stone sand slate chrome brass copper bronze
  oak pine walnut teak mango acacia bamboo ash birch beech maple cherry mahogany wood wooden timber solid veneer
  metal steel stainless iron aluminium aluminum glass marble granite quartz ceramic concrete plastic acrylic resin
  leather faux fabric velvet linen boucle cord chenille suede wool jute cotton shag shaggy rattan wicker cane mesh
  gloss matt matte painted mirrored fluted tufted upholstered padded woven foam memory sprung pocket hybrid effect finish
  modern contemporary traditional classic vintage retro antique rustic industrial scandi farmhouse shaker mid century
  luxury premium deluxe basic standard cheap new best sale used smart led oled qled uhd hd
  left right hand handed facing reversible adjustable swivel power manual electric gas integrated builtin
  freestanding floating hung mounted depth height width wheel
  small large big mini compact slim slimline narrow wide tall short low high long deep extra medium heavy duty
  twin full queen king super rectangular open closed room home house living indoor rolling mobile
  ${[...FORMS].join(' ')}
`);
