import {type LocalDate} from '@repside/contract/time';
import {type FileReader, READING_PASSES} from '#server/ports/FileReader';
import {type DocumentFacts, extractFacts} from '#server/rules/documents/extractFacts';
import {type Claim, isFinalVerdict, judgeDocument, type Verdict} from '#server/rules/documents/judgeDocument';

/** Reads `pages` with as many passes as the verdict needs. */
export async function judgePages(files: FileReader, pages: Buffer[], claim: Claim, today: LocalDate): Promise<Verdict> {
  const passes: DocumentFacts[] = [];
  for (const pass of READING_PASSES) {
    passes.push(extractFacts(await Promise.all(pages.map((page) => files.recognizeText(page, pass))), claim.kind));
    if (isFinalVerdict(judgeDocument(passes, claim, today))) break;
  }
  return judgeDocument(passes, claim, today);
}
