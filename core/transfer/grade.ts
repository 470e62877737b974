import { plain } from '../search';

export const LONGEST_GRADE = 60;

/** The standard that defines a grade, which labels often print beside it. */
const STANDARD =
  /\b(?:(?:DIN |BS )?EN|GB\/T|GB|JIS G)[ -]?\d{3,5}(?:[-.:]\d+)*\b|\b(?:ASTM|ASME|AISI)\b/g;
const THE_WORD_GRADE = /GR(?:ADE)?\b\.?|GR(?=\d)/g;

/** A plate that is certified to several grades names them with slashes. */
const gradesIn = (text: string) =>
  text.normalize('NFKC').toUpperCase().replace(STANDARD, '').replace(THE_WORD_GRADE, '').split('/');

/**
 * Whether a label names the job's material. A delivery condition (`+N`) counts only where the job
 * asks for one. A better or equivalent grade is still another grade: a person decides that.
 */
export function isGradeOf(labelGrade: string, material: string): boolean {
  const offered = gradesIn(labelGrade).flatMap(grade => [grade, grade.split('+')[0]].map(plain));
  return gradesIn(material).every(wanted => offered.includes(plain(wanted)));
}
