export type BodyStyle =
  | 'coupe'
  | 'hatchback'
  | 'hotRod'
  | 'motorcycle'
  | 'muscle'
  | 'pickup'
  | 'raceCar'
  | 'supercar'
  | 'suv'
  | 'van';

/** The first match wins, so a body name precedes a make. */
const NAME_PATTERNS: [BodyStyle, RegExp][] = [
  [
    'motorcycle',
    /cycle|bike\b|ducati|harley|scooter|\bmoto\b|motocompo|honda (cb|monkey|super cub)|bmw [kr] |bad bagger|street stealth|tred shredder/i,
  ],
  [
    'van',
    /van\b|\bbus\b|delivery|kombi|ambulance|transit|sprinter|camper|panel|ice cream|mystery machine/i,
  ],
  [
    'pickup',
    /pick-?up|truck|silverado|\bf-?[1-4][05]0\b|\bram\b|\bc-?10\b|tacoma|tundra|hilux|el camino|ranchero|hauler|\bute\b|gladiator|raptor/i,
  ],
  [
    'suv',
    /jeep|bronco|blazer|rover|cruiser|hummer|humvee|4x4|\bsuv\b|escalade|cayenne|urus|g-class|pajero|4runner|baja/i,
  ],
  [
    'raceCar',
    /formula|\bf-?1 (racer|team)|indy|grand prix|dragster|sprint car|\bkart\b/i,
  ],
  ['hotRod', /^'[23]\d |\brod\b|bone shaker|deuce|t-bucket|\brat\b/i],
  [
    'hatchback',
    /civic|golf|\bmini\b|cooper|fiesta|focus|\bcr-?x\b|beetle|\bbug\b|fiat 500|hatch|wagon|nomad|estate|avant\b|city turbo/i,
  ],
  [
    'supercar',
    /ferrari|lamborghini|mclaren|bugatti|koenigsegg|pagani|lotus|corvette|ford gt|viper|\bnsx\b|porsche 91[78]|twin mill|batmobile/i,
  ],
  [
    'muscle',
    /^'[4-7]\d |camaro|mustang|charger|challenger|chevelle|\bgto\b|firebird|cuda|impala|shelby|buick|plymouth|\bolds/i,
  ],
];

/** Selects the artwork that best resembles the casting named `castingName`. */
export function selectBodyStyle(castingName: string): BodyStyle {
  const match = NAME_PATTERNS.find(([, pattern]) => pattern.test(castingName));
  return match ? match[0] : 'coupe';
}
