import {type DocumentKind} from '@repside/contract/verification';
import {isSamePerson} from './compareNames';
import {type DocumentFacts} from './extractFacts';
import {type Fact, resolveField} from './facts';
import {type SubjectName} from './findSubjectNames';
import {hasUsualGivenName, isPersonName} from './isPersonName';

/** True for the given names alone, as a form has them in a cell of their own. */
const isPartOfName = (text: string, names: Fact<string>[]): boolean => names.some(({value}) => value.includes(text));

/** The name of the person whom a document is about, or undefined if that is unclear. Of several labelled subjects, it is one who is not `profileName`. */
export function resolveSubject(passes: DocumentFacts[], kind: DocumentKind, profileName: string): string | undefined {
  const isClaimant = (name: string): boolean => isSamePerson(name, profileName);
  const isPerson = ({value}: Fact<string>): boolean => isClaimant(value) || isPersonName(value);
  const labelledNames = passes.flatMap(({subjectNames}) => subjectNames).filter(isPerson);

  // A subject whose name is made of ordinary words still outranks a name under a weaker label.
  const hasExplicitName = (names: SubjectName[]): boolean => names.some(({isExplicit}) => isExplicit);
  if (!hasExplicitName(labelledNames) && hasExplicitName(passes.flatMap(({subjectNames}) => subjectNames))) return undefined;

  const listCandidates = (pass: DocumentFacts): Fact<string>[] => {
    const [subjectNames, unlabelledNames] = [pass.subjectNames.filter(isPerson), pass.unlabelledNames.filter(isPerson)];
    // An ID describes one person, so its other capitalised lines cannot be another subject.
    if (kind === 'id') return subjectNames.length > 0 ? subjectNames : unlabelledNames.filter(({value}) => isClaimant(value));
    if (labelledNames.length === 0) return unlabelledNames.every(({hasUnknownRole}) => hasUnknownRole) ? [] : unlabelledNames;
    if (subjectNames.length === 0 || hasExplicitName(labelledNames)) return subjectNames;
    const otherNames = unlabelledNames.filter(({value, isProminent}) => isProminent && hasUsualGivenName(value) && !isPartOfName(value, subjectNames));
    return [...subjectNames, ...otherNames];
  };
  const {trustedValues, agreedValue} = resolveField(passes.map(listCandidates), (name) => isClaimant(name) || name);
  return trustedValues.find((name) => !isClaimant(name) && labelledNames.some(({value}) => value === name)) ?? agreedValue;
}
