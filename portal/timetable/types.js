// The order of each list matters: 上机实验 is a computer lab, and 实验实训 a lab.
const IN_NAME = [
  ['computer', /上机|\bcomputer[ -]?lab/i],
  ['lab', /实验(?!班)|\blab(?:oratory)?\b/i],
  ['practice', /实践|实习|实训|课程设计/],
];
const AS_WORD = [
  ['computer', /上机|机房|computer/i],
  ['lab', /实验|\blab|experiment/i],
  ['practice', /实践|实习|实训|(?:^|课程|毕业)设计|practi[cs]/i],
  ['theory', /理论|讲课|讲授|授课|theory|lecture/i],
];
const IN_ROOM = [
  ['computer', /机房|微机室/],
  ['lab', /实验室/],
];

const typeBy = (rules) => (text) => (text && rules.find(([, pattern]) => pattern.test(text))?.[0]) || null;

/** The type that a legend, mark or field names. A word such as 理论+实验 or 理论课(含实践) describes the whole course. */
export const typeOfWord = (word) => (/理论./.test(word) && typeOfName(word) ? null : typeBy(AS_WORD)(word));

export const typeOfName = typeBy(IN_NAME);

export const typeOfRoom = typeBy(IN_ROOM);

const TYPE_HEADING =
  /^[^\d]{0,12}(?:理论|实验|上机|实践|实习|实训)(?:课|环节|教学|安排|$).{0,16}$|^(?:theory|lectures?|(?:computer )?labs?|practice)\b[a-z :]{0,12}$/i;

/** The type that a title such as 实验课 gives to the table under it. */
export const typeOfHeading = (heading) => (TYPE_HEADING.test(heading.trim()) ? typeOfWord(heading) : null);
