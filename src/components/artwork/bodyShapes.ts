import type { BodyStyle } from '../../domain/bodyStyle';

export interface WheelPosition {
  x: number;
  y: number;
  radius: number;
}

/** SVG path data in a 320 × 126 view box, with the car facing right. */
export interface BodyShape {
  body: string;
  glass: string;
  seams: string;
  headlight: string;
  taillight: string;
  /** Painted parts behind the body, such as a wing or a hood scoop. */
  accessories?: string;
  /** Bare metal parts, drawn as thick strokes. */
  chrome?: string;
  wheels: [WheelPosition, WheelPosition];
}

export const BODY_SHAPES: Record<BodyStyle, BodyShape> = {
  coupe: {
    body: 'M14 88 L12 70 Q12 61 20 59 L58 54 Q88 33 120 29 Q150 26 176 30 Q190 33 220 53 Q268 55 294 64 Q306 68 308 78 L309 94 Q309 100 302 100 L26 100 Q15 99 14 88Z',
    glass:
      'M80 54 Q100 38 122 35 L132 34.3 L130 54Z M137 34 Q158 33 173 35.5 Q186 39 206 54 L135 54Z',
    seams: 'M133 57 L131 92 M208 57 Q213 74 208 92 M22 67 Q160 60 288 69',
    headlight: 'M286 66 L301 70 Q305 73 306 77 L288 74Z',
    taillight: 'M12.5 65 L26 64 L26 70 L12 71Z',
    accessories:
      'M12 45 L44 46 L44 49.5 L32 49.5 L35 57 L27 58 L24 49.5 L12 49Z',
    wheels: [
      { x: 76, y: 92, radius: 21 },
      { x: 246, y: 92, radius: 21 },
    ],
  },
  hatchback: {
    body: 'M38 90 L37 64 Q38 58 42 54 L62 28 Q66 24 76 23 L164 23 Q174 24 180 29 L212 52 Q258 55 278 63 Q287 67 288 76 L289 94 Q289 100 282 100 L48 100 Q39 99 38 90Z',
    glass:
      'M60 52 L74 31 Q76 29 82 29 L120 29 L118 52Z M126 29 L164 29 Q171 30 175 33 L200 53 L124 52Z',
    seams: 'M121 56 L120 92 M203 57 L203 92 M42 68 L278 70',
    headlight: 'M270 63 L283 68 L286 74 L271 72Z',
    taillight: 'M37.3 61 L48 60 L48 71 L37.3 71Z',
    accessories: 'M52 23 L78 21.5 L70 27 L56 27Z',
    wheels: [
      { x: 84, y: 93, radius: 20 },
      { x: 238, y: 93, radius: 20 },
    ],
  },
  muscle: {
    body: 'M12 86 L8 62 Q8 55 14 55 L52 53 Q88 36 116 32 Q146 30 168 32 Q174 33 200 53 L296 57 Q308 58 311 63 L308 82 L311 84 L309 92 Q304 99 292 99 L40 99 Q16 96 12 86Z',
    glass: 'M92 53 Q106 40 122 37.5 Q146 36 165 37.5 L186 54Z',
    seams: 'M126 57 L124 92 M200 57 L202 92 M14 66 Q70 59 116 65 L304 67',
    headlight: 'M302 63 L310 64 L308.6 75 L302 74Z',
    taillight: 'M8.3 61 L17 61 L18 70 L9.6 70Z',
    accessories: 'M224 54.5 Q236 48 262 49 L262 56Z',
    wheels: [
      { x: 78, y: 92, radius: 21 },
      { x: 250, y: 92, radius: 21 },
    ],
  },
  pickup: {
    body: 'M12 86 L12 52 Q12 49 16 49 L128 49 L132 20 Q133 15 140 15 L188 15 Q195 15 199 20 L220 46 L294 50 Q305 51 306 60 L307 78 L311 80 L310 92 L20 93 Q12 92 12 86Z',
    glass: 'M141 46 L143 22 L187 22 Q191 22 193 25 L209 47Z',
    seams: 'M129 52 L129 88 M214 51 L213 88 M16 59 L300 60',
    headlight: 'M296 55 L305 56 L306 67 L296 67Z',
    taillight: 'M12 54 L19 54 L19 70 L12 70Z',
    wheels: [
      { x: 76, y: 89, radius: 24 },
      { x: 248, y: 89, radius: 24 },
    ],
  },
  supercar: {
    body: 'M12 90 L10 62 Q11 56 20 55 Q70 48 112 38 Q146 32 172 37 Q196 43 226 57 Q274 60 308 82 L311 96 Q311 101 304 101 L26 101 Q13 100 12 90Z',
    glass:
      'M102 52 Q124 40 150 39.5 Q166 40 176 44 Q194 50 210 60 Q150 60 102 52Z M104 66 L130 68 L114 88 L106 88Z',
    seams: 'M140 62 L126 94 M212 63 Q214 80 208 94',
    headlight: 'M276 68 Q292 73 302 81 L282 77Z',
    taillight: 'M10.3 61 L30 60 L28 64 L10.6 66Z',
    accessories: 'M6 44 L40 44 L40 47 L30 47.5 L32 54 L24 55 L21 48 L8 48Z',
    wheels: [
      { x: 74, y: 91, radius: 22 },
      { x: 244, y: 91, radius: 22 },
    ],
  },
  van: {
    body: 'M26 92 L26 26 Q27 13 42 13 L216 13 Q228 13 234 21 L258 52 Q284 57 291 64 Q295 68 295 76 L296 94 Q296 100 289 100 L34 100 Q26 99 26 92Z',
    glass:
      'M40 48 L40 26 Q41 22 46 22 L104 22 L104 48Z M111 22 L176 22 L176 48 L111 48Z M185 22 L216 22 Q223 22 227 27 L245 51 L185 49Z',
    seams: 'M180 20 L180 93 M30 62 L286 64',
    headlight: 'M283 62 L292 66 L294 74 L283 73Z',
    taillight: 'M26 56 L32 56 L32 74 L26 74Z',
    wheels: [
      { x: 82, y: 93, radius: 20 },
      { x: 240, y: 93, radius: 20 },
    ],
  },
  suv: {
    body: 'M28 82 L28 50 L36 19 Q38 13 46 13 L186 13 Q193 13 197 19 L214 45 L284 49 Q294 50 295 59 L296 75 L301 77 L299 89 L36 90 Q28 89 28 82Z',
    glass:
      'M39 43 L45 21 L92 21 L92 43Z M99 21 L140 21 L140 43 L99 43Z M147 21 L184 21 Q188 21 190 24 L203 44 L147 43Z',
    seams: 'M143 47 L143 86 M208 49 L207 86 M32 56 L290 58',
    headlight: 'M285 54 L294 55 L295 66 L285 66Z',
    taillight: 'M28 52 L35 52 L35 68 L28 68Z',
    chrome: 'M58 10 L60 6 L166 6 L168 10 M118 93 L206 93',
    wheels: [
      { x: 82, y: 88, radius: 25 },
      { x: 244, y: 88, radius: 25 },
    ],
  },
  hotRod: {
    body: 'M30 92 Q26 62 62 52 L78 50 L84 28 Q86 22 96 22 L158 25 Q165 26 166 31 L170 54 L184 56 L186 78 L250 80 L250 56 Q258 50 265 57 L270 98 L40 100 Q31 99 30 92Z',
    glass:
      'M94 47 L97 32 L120 33 L120 48Z M126 33 L157 34 L161 50 L126 48Z M188 79 L190 56 L244 58 L246 80Z',
    seams: 'M123 52 L123 94 M172 58 L172 94 M60 60 L184 63',
    headlight: 'M268 60 Q274 55 280 56 L280 68 Q273 68 268 64Z',
    taillight: 'M31 72 L38 71 L37 79 L29 79Z',
    accessories: 'M202 57 L204 47 Q210 36 236 37 L236 47 L229 48 L230 58Z',
    chrome:
      'M204 64 Q202 84 188 90 M218 65 Q216 85 202 90 M232 66 Q230 86 216 90 L132 92',
    wheels: [
      { x: 78, y: 85, radius: 28 },
      { x: 268, y: 94, radius: 19 },
    ],
  },
  raceCar: {
    body: 'M28 94 L28 74 Q80 62 118 38 L140 36 L143 62 L182 64 L192 60 Q256 66 306 88 L306 93 L314 93 L314 102 L36 102 Q28 101 28 94Z',
    glass:
      'M148 63 Q146 46 160 45 Q174 46 174 64Z M168 74 L184 74 L178 92 L170 92Z',
    seams: 'M100 78 Q130 70 184 72 M190 70 Q250 74 300 90',
    headlight: 'M292 96 L314 96 L314 99 L292 99Z',
    taillight: 'M28 78 L34 78 L34 85 L28 85Z',
    accessories: 'M8 34 L52 36 L50 52 L38 56 L42 74 L30 76 L24 56 L12 54Z',
    chrome: 'M144 52 Q176 42 196 60',
    wheels: [
      { x: 70, y: 89, radius: 24 },
      { x: 244, y: 91, radius: 22 },
    ],
  },
  motorcycle: {
    body: 'M62 30 L104 38 L136 44 Q150 24 180 28 L196 30 L208 20 Q236 28 246 48 L214 58 L196 98 L140 98 L124 64 L92 52Z',
    glass:
      'M198 10 Q216 12 228 29 L208 25Z M96 35 L138 42 L134 49 L104 45Z M136 64 L178 60 L170 88 L146 88Z',
    seams: 'M138 52 Q170 54 196 36 M204 56 L184 92',
    headlight: 'M230 37 L240 40 L244 47 L232 46Z',
    taillight: 'M62 30 L74 32 L73 37 L68 35Z',
    chrome: 'M232 85 L214 52 M196 28 L184 18 M92 85 L140 78 M140 94 L104 70',
    wheels: [
      { x: 92, y: 85, radius: 28 },
      { x: 232, y: 85, radius: 28 },
    ],
  },
};
